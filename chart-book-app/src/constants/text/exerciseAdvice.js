export default {
  'two-chords':
    'Strum once on each bar, and start moving your fingers a beat before the chord changes.',
  'three-chords':
    'Strum down on every beat, and keep that hand moving even when a change comes late.',
  'first-minor':
    'A dash or an m means minor: find a finger that two chords share, and leave it down.',
  'first-waltz': 'Count in threes: a firm low note on one, and two light chords after it.',
  'minor-key': 'Let every note ring clearly, and listen to how the last change pulls you home.',
  'meeting-f':
    'Strum down, down-up, up-down-up, and if F is a stretch, tap its diagram and try the next shape.',
  'four-chord-pop':
    'Play the verse lightly and open up at B, where the same four chords come in a new order.',
  'fifties-ballad':
    'Feel three even notes in every beat, and hear the fourth chord of the key turn minor in bar 6.',
  'falling-bass':
    'Play the lowest notes alone first, as a falling scale, then add the chords above them.',
  suspensions: 'Move only the one note that resolves, and let the others ring on.',
  'flat-seven-rock':
    'Lock your eighth notes to the hi-hat, then solo with the minor pentatonic of the key.',
  'bluegrass-changes':
    'Alternate bass note and chord, and walk up to each new root on the last two beats.',
  'first-blues':
    'Learn the three lines of four bars until you can feel each change coming without looking.',
  'quick-change-blues':
    'Play a short phrase in the first line, repeat it in the second and answer it in the third.',
  'slow-blues':
    'Leave room between phrases, and slide into the ninth chords from a half step above.',
  'minor-blues':
    'Stay with the blues scale for eight bars, then spell out the two dominants in bars 9 and 10.',
  'jazz-blues':
    'Aim for the third of the dominant in bar 8, the note that makes a blues sound like jazz.',
  'bebop-blues':
    'Make up a one-bar phrase for bar 6 and carry it down by half steps through bars 7 and 8.',
  'major-two-five':
    'Play only thirds and sevenths, and hear one of them fall a half step at each change.',
  'two-five-whole-steps':
    'Each major chord turns minor to start the next key; transpose up a half step for the other six.',
  'two-five-half-steps':
    'Take one two-bar phrase through all twelve keys without changing a note of it.',
  'two-five-colours':
    'Put the highest number in each symbol on top, and hold it long enough to learn its colour.',
  'minor-two-five':
    'Use the harmonic minor of the key over the first two bars, and resolve the flat nine downward.',
  'relative-keys':
    'One key signature serves both cadences: find the single note that changes for the minor one.',
  'minor-line':
    'Bring out the inner voice that falls by half steps while the rest of the chord stays put.',
  'minor-two-five-fourths':
    'Over each altered chord, play the melodic minor scale that starts a half step above its root.',
  'one-six-two-five':
    'Play each arpeggio in quarter notes, moving to the nearest note of the next chord.',
  'three-six-two-five':
    'Play a phrase over the first two bars, then the same phrase a whole step lower.',
  'diminished-turnaround':
    'Follow the bass up and down by half steps, with an arpeggio on every diminished chord.',
  'diatonic-cycle':
    'All seven chords share one scale, so make the changes heard by starting each bar on the third.',
  'dominant-cycle':
    'End each bar on the seventh, and let it fall a half step to the third of the next chord.',
  'major-cycle':
    'Keep a scale running in eighth notes, and change just one note of it at each new chord.',
  'rhythm-a':
    'Stay in the home key for four bars, then catch the flat seventh in bar 5 and the minor chord in bar 6.',
  'rhythm-bridge':
    'Move one two-bar idea through the four dominants, then lead into each from its own ii chord.',
  'rhythm-changes':
    'Keep your place in the 32 bars: riff on the A sections and spell out the chords on the bridge.',
  'bebop-rhythm':
    'Tap your foot on one and three only, and loop the chain of dominants in the last A until it flows.',
  'dorian-vamp':
    'Build a riff from three or four notes, and lean on the major sixth that makes the mode.',
  'lydian-vamp': 'Play long notes, and come to rest on the raised fourth without resolving it.',
  'phrygian-vamp': 'End your phrases by falling a half step on to the bass note.',
  'shifting-dorian':
    'Feel four-bar blocks without counting, and carry your phrase straight across each shift.',
  'bossa-changes':
    'Keep the eighth notes even and quiet, and reach each chord half a beat before the bar line.',
  'samba-changes': 'Feel two slow beats in each bar, with the weight on the second.',
  'minor-montuno':
    'Clap the clave with the band first, then play a two-bar figure that stays off the beat.',
  'andalusian-bolero':
    'Sing a slow line that rises as the bass falls, then find it on your instrument.',
  'tritone-substitution':
    'Keep the same third and seventh for the plain dominant and for its substitute, and hear the bass change them.',
  'back-door':
    'Borrow notes from the minor key on the way in, and brighten them as the tonic arrives.',
  'side-slipping': 'State a phrase a half step too high, then repeat it exactly in the right key.',
  'three-tonics':
    'Settle into each of three keys a major third apart, and use the dominant bar to turn the corner.',
  'major-third-cadence':
    'Hear the second line as a detour through the first, and play 1, 2, 3, 5 on each of its chords.',
  'major-third-cycles':
    'These four cycles pass through all twelve keys: loop one line at a time and let the tempo rise.',
};
