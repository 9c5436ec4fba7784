export default {
  record: 'Record',
  stopRecording: 'Stop recording',
  starting: 'Opening the microphone…',
  recording: 'Recording',
  saving: 'Saving the take…',
  saved: '{{name}} saved',
  listen: 'Listen',
  listenTo: 'Listen to {{name}}',
  dismiss: 'Dismiss',
  level: 'Microphone level',
  defaultName: 'Take {{number}}',
  recovered: '{{name}} was cut off last time. What it captured is in its song’s Recordings.',
  advice: {
    title: 'Headphones sound best',
    message:
      'With headphones the microphone hears only you, and the band is added afterwards at any balance you like. Wired ones keep better time than Bluetooth.',
    start: 'Start recording',
  },
  obstacle: {
    denied: {
      title: 'Shedbook can’t hear you',
      message:
        'Recording needs permission to use the microphone. The band is playing, so you can still play along.',
    },
    unavailable: {
      title: 'No microphone',
      message:
        'None is connected, or another app is using it. The band is playing, so you can still play along.',
    },
    noRoom: {
      title: 'No room for a take',
      message:
        'The device is out of space. A take needs about 5 MB a minute. The band is playing, so you can still play along.',
    },
    keepPlaying: 'Keep playing',
    openSettings: 'Open settings',
    inBrowser:
      'In a browser, the settings are behind the icon at the left of the address. Allow the microphone there, then press Record again.',
  },
  ended: {
    stopped: '{{name}} is in Recordings',
    interrupted: 'Recording was interrupted. {{name}} is kept up to there.',
    full: 'The device is out of space. {{name}} is kept up to there.',
    limit: 'A take can last up to 60 minutes. {{name}} stopped there and is kept.',
    tooShort: 'That was under a second, so no take was made.',
    waitingForRoom:
      'A take is safe but could not be finished. Free some space, then open Recordings.',
  },
  unplayable: {
    missing: 'This take’s sound is not on this device. Restore a backup that includes recordings.',
    damaged: 'This take could not be read.',
    tooNew: 'This take was made by a later Shedbook. Update the app to hear it.',
    noSounds: 'The band’s sounds could not be loaded. Try again.',
  },
  title: 'Recordings',
  empty: {
    title: 'No takes yet',
    message: 'Press the red Record button under the chart, and play or sing with the band.',
    action: 'Back to the chart',
  },
  elsewhere: 'Not on this device',
  madeAt:
    '{{date, datetime(year: numeric; month: short; day: numeric; hour: numeric; minute: 2-digit)}}',
  play: 'Play {{name}}',
  pause: 'Pause {{name}}',
  position: 'Position in {{name}}',
  positionValue: '{{heard}} of {{length}}',
  withBand: 'With the band',
  balance: 'Balance',
  balanceValue: '{{percent}}% you',
  band: 'Band',
  you: 'You',
  timing: 'Timing offset',
  timingValue: '{{sign}}{{offset}} ms',
  timingHint: 'Raise it if you sound late. New takes start from here.',
  renameTitle: 'Rename take',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage: 'This cannot be undone.',
  shareTitle: 'Share {{name}}',
  fileName: '{{song}} - {{name}}',
  mix: 'Mix',
  youAndBand: 'You and the band',
  youAlone: 'You alone',
};
