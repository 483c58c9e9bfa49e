/** The music loops that ship with the app. A post stores a track's id. */
export const MUSIC_TRACKS = {
    'warm-up': { title: 'Warm-Up', genre: 'House', bpm: 122 },
    'heavy-single': { title: 'Heavy Single', genre: 'Trap', bpm: 140 },
    'night-run': { title: 'Night Run', genre: 'Synthwave', bpm: 108 },
    'chalk-dust': { title: 'Chalk Dust', genre: 'Hip-hop', bpm: 90 },
    'last-rep': { title: 'Last Rep', genre: 'Drum & bass', bpm: 172 },
    'cast-iron': { title: 'Cast Iron', genre: 'Rock', bpm: 132 },
    'cool-down': { title: 'Cool-Down', genre: 'Ambient', bpm: 76 },
};

export const MUSIC_TRACK_IDS = Object.keys(MUSIC_TRACKS);
