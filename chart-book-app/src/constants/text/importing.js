export default {
  reasons: {
    badBeats: 'A bar has chords out of order, or on a beat that its meter does not have.',
    badKey: 'The key should be a note such as Bb, with - or m after it for minor.',
    badMeter: '“{{found}}” is not a time signature that Shedbook has.',
    badRepeats: 'The repeats should be a number.',
    badTempo: 'The tempo should be a number.',
    badToken: '“{{found}}” in bar {{bar}} is not a chord or a sign.',
    cutOff: 'The link is cut off before the end of this song. Copy the whole link again.',
    damaged: 'The chart is damaged at “{{found}}”. Ask the sender for a fresh link.',
    newerVersion: 'It was written by a newer Shedbook. Update the app to read it.',
    noBars: 'The chart has no bars.',
    noCharts:
      'No chart was found in this text. A chart link starts with irealb://, irealbook:// or shedbook://.',
    tooLarge: 'One import can be up to {{limit}} MB. Split this one into smaller playlists.',
    tooLongToPlay: 'With its repeats it plays more than {{limit, number}} bars.',
    tooManyBars: 'It has more than {{limit, number}} bars.',
    tooManyChords: 'A bar has more than {{limit}} chords.',
    tooManySongs:
      'One import can hold up to {{limit, number}} songs. Split this one into smaller playlists.',
  },
};
