/**
 * The score of each loop. `chords` holds the scale degree of each bar's root, counted from 0.
 *
 * A part's `steps` repeat, one character per sixteenth note: '.' rests, '-' holds, 'x' and 'o' are
 * a loud and a soft hit, and a digit is a scale degree above the bar's root (above the key, with
 * `isMelody`). `voicing` stacks degrees into a chord, and `bars` marks the bars that the part plays.
 */
const MINOR = [0, 2, 3, 5, 7, 8, 10];
const HARMONIC_MINOR = [0, 2, 3, 5, 7, 8, 11];
const DORIAN = [0, 2, 3, 5, 7, 9, 10];
const MAJOR = [0, 2, 4, 5, 7, 9, 11];

const TRIAD = [0, 2, 4];
const SEVENTH = [0, 2, 4, 6];

const OUTSIDE_BREAK = 'xxxxxxxx..xxxxxx';
const THEME_BARS = 'xxxxxxxx....xxxx';
const SECOND_HALF = '........xxxxxxxx';
const FILL = { instrument: 'snare', gain: 0.3, steps: '..........o.ooxx', bars: '.......x' };

export default {
    'warm-up': {
        keyNote: 57,
        scale: MINOR,
        chords: [0, -2, 2, -1],
        barCount: 16,
        parts: [
            { instrument: 'kick', gain: 0.7, steps: 'x...', bars: OUTSIDE_BREAK },
            { instrument: 'clap', gain: 0.7, steps: '....x...' },
            { instrument: 'openHat', gain: 0.11, pan: 0.3, steps: '..x.' },
            { instrument: 'hat', gain: 0.08, pan: -0.3, steps: 'xo.o' },
            { instrument: 'sawBass', gain: 0.55, octave: -2, steps: '..0-..0-..0-.7.0' },
            {
                instrument: 'keys',
                gain: 0.13,
                voicing: SEVENTH,
                hasEcho: true,
                steps: '0-.0-.0-..0-.0-.',
            },
            {
                instrument: 'pluck',
                gain: 0.34,
                octave: 1,
                isMelody: true,
                hasEcho: true,
                bars: '....xxxxxxxxxxxx',
                steps: '4..2..0...2.4... 5..4..2.....0... 4..2..4...6.7... 6..3..1.....3...',
            },
            FILL,
        ],
    },
    'heavy-single': {
        keyNote: 62,
        scale: HARMONIC_MINOR,
        chords: [0, 0, -2, -3],
        barCount: 16,
        parts: [
            {
                instrument: 'kick',
                gain: 0.55,
                steps: 'x.....x...x..... x..x......x...x.',
                bars: OUTSIDE_BREAK,
            },
            { instrument: 'snare', gain: 0.55, steps: '........x.......' },
            { instrument: 'hat', gain: 0.16, pan: 0.2, steps: 'x.o.x.o.x.o.xoxo x.o.xoo.x.o.x.oo' },
            {
                instrument: 'subBass',
                gain: 0.3,
                octave: -2,
                steps: '0-----0--.0----. 0--0-----.0---7-',
                bars: OUTSIDE_BREAK,
            },
            {
                instrument: 'pad',
                gain: 0.11,
                octave: -1,
                voicing: TRIAD,
                steps: '0---------------',
            },
            {
                instrument: 'bell',
                gain: 0.22,
                isMelody: true,
                hasEcho: true,
                steps: '7..4..2.4..2..0. 7..4..2.4...5.4. 7..5..2.5..2..0. 6..4..1.4...6...',
            },
            {
                instrument: 'pluck',
                gain: 0.14,
                pan: -0.4,
                octave: 1,
                steps: '0.4.',
                bars: SECOND_HALF,
            },
        ],
    },
    'night-run': {
        keyNote: 64,
        scale: MINOR,
        chords: [0, -2, -4, -1],
        barCount: 16,
        parts: [
            { instrument: 'kick', gain: 0.65, steps: 'x.......x.....o.', bars: OUTSIDE_BREAK },
            { instrument: 'snare', gain: 0.5, steps: '....x...', bars: OUTSIDE_BREAK },
            { instrument: 'hat', gain: 0.1, pan: 0.3, steps: 'o.x.' },
            { instrument: 'sawBass', gain: 0.42, octave: -2, steps: '0070' },
            {
                instrument: 'pad',
                gain: 0.13,
                voicing: TRIAD,
                hasEcho: true,
                steps: '0---------------',
            },
            {
                instrument: 'pluck',
                gain: 0.17,
                pan: -0.4,
                octave: 1,
                steps: '02474202',
                bars: SECOND_HALF,
            },
            {
                instrument: 'lead',
                gain: 0.28,
                isMelody: true,
                hasEcho: true,
                bars: THEME_BARS,
                steps: '4-----7-6---4--- 5-----4-2------. 3-----5-7---5--- 6-----8-6---3---',
            },
            FILL,
        ],
    },
    'chalk-dust': {
        keyNote: 60,
        scale: DORIAN,
        chords: [0, -4, -1, -3],
        barCount: 8,
        swing: 0.24,
        parts: [
            { instrument: 'kick', gain: 0.7, steps: 'x......o..x..... x..o....x.x....o' },
            { instrument: 'snare', gain: 0.55, steps: '....x.......x... ....x..o....x...' },
            { instrument: 'hat', gain: 0.11, pan: -0.25, steps: 'x.o.x.oox.o.x.xo' },
            { instrument: 'subBass', gain: 0.22, octave: -2, steps: '0---...0-.4--.2-' },
            {
                instrument: 'keys',
                gain: 0.13,
                pan: 0.2,
                voicing: SEVENTH,
                steps: '0-----.0--------',
            },
            {
                instrument: 'keys',
                gain: 0.18,
                octave: 1,
                isMelody: true,
                hasEcho: true,
                steps: '..4-.6-.4-2-0--. ....2-3-.2-0---. ..3-.5-.6-5-3--. ....4---.3-1---.',
            },
        ],
    },
    'last-rep': {
        keyNote: 65,
        scale: MINOR,
        chords: [0, 0, -2, -2, -4, -4, -3, -3],
        barCount: 16,
        parts: [
            { instrument: 'kick', gain: 0.7, steps: 'x.........x.....', bars: OUTSIDE_BREAK },
            {
                instrument: 'snare',
                gain: 0.55,
                steps: '....x..o.o..x... ....x..o....x..o',
                bars: OUTSIDE_BREAK,
            },
            { instrument: 'hat', gain: 0.13, pan: 0.3, steps: 'x.xox.xo' },
            {
                instrument: 'wideBass',
                gain: 0.5,
                octave: -2,
                steps: '0---------0----- 0-----0---7--4--',
            },
            {
                instrument: 'pad',
                gain: 0.1,
                voicing: SEVENTH,
                hasEcho: true,
                steps: '0--------------- ----------------',
            },
            {
                instrument: 'pluck',
                gain: 0.3,
                hasEcho: true,
                steps: '7..4..9.7..4..2. 7..4..9.8..7..4.',
            },
            FILL,
        ],
    },
    'cast-iron': {
        keyNote: 52,
        scale: MINOR,
        chords: [0, 0, 0, 0, 3, 3, 0, 0],
        barCount: 16,
        parts: [
            { instrument: 'kick', gain: 0.6, steps: 'x.....x.x.o.....' },
            { instrument: 'snare', gain: 0.6, steps: '....x...', bars: OUTSIDE_BREAK },
            { instrument: 'openHat', gain: 0.09, pan: 0.2, steps: 'x.o.' },
            {
                instrument: 'sawBass',
                gain: 0.35,
                octave: -2,
                steps: '0-0-0-2--.0-3--- 0-0-0-4--.3-2---',
            },
            {
                instrument: 'guitar',
                gain: 0.2,
                pan: -0.6,
                octave: -1,
                steps: '0.0.0.2--.0.3--- 0.0.0.4--.3-2---',
                bars: OUTSIDE_BREAK,
            },
            {
                instrument: 'guitar',
                gain: 0.15,
                pan: 0.6,
                steps: '0---..2--...3--- 0---..4--.3-2---',
                bars: OUTSIDE_BREAK,
            },
            {
                instrument: 'lead',
                gain: 0.22,
                octave: 1,
                hasEcho: true,
                steps: '7-----6---4-3--- 4-----6-7-------',
                bars: SECOND_HALF,
            },
            FILL,
        ],
    },
    'cool-down': {
        keyNote: 55,
        scale: MAJOR,
        chords: [0, 2, 3, 1],
        barCount: 8,
        parts: [
            { instrument: 'kick', gain: 0.3, steps: 'x.........o.....' },
            { instrument: 'hat', gain: 0.05, pan: 0.3, steps: '..o...x.' },
            { instrument: 'subBass', gain: 0.14, octave: -2, steps: '0---------------' },
            {
                instrument: 'pad',
                gain: 0.13,
                voicing: SEVENTH,
                hasEcho: true,
                steps: '0---------------',
            },
            { instrument: 'keys', gain: 0.13, pan: -0.3, hasEcho: true, steps: '0-4-7-9-7-4-6-4-' },
            {
                instrument: 'bell',
                gain: 0.15,
                octave: 1,
                isMelody: true,
                hasEcho: true,
                bars: '....xxxx',
                steps: '4---....2---4--- 6-------....4--- 5---....7---5--- 3-------....1---',
            },
        ],
    },
};
