/** Builds the ffmpeg filter chain that crops, scales and tone-maps an already upright frame. */
const MAX_SHORT_SIDE = 720;
const MAX_LONG_SIDE = 1280;
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];

const DISPLAY_WIDTH = 'iw*sar';
const SHORT_SIDE_FACTOR = `${MAX_SHORT_SIDE}/min(${DISPLAY_WIDTH},ih)`;
const LONG_SIDE_FACTOR = `${MAX_LONG_SIDE}/max(${DISPLAY_WIDTH},ih)`;
const SCALE_FACTOR = `min(1,min(${SHORT_SIDE_FACTOR},${LONG_SIDE_FACTOR}))`;

const TONE_MAP_FILTERS = [
    'zscale=transfer=linear:npl=100',
    'format=gbrpf32le',
    'zscale=primaries=bt709',
    'tonemap=hable:desat=0',
    'zscale=transfer=bt709:matrix=bt709:range=tv',
];

/** H.264 with 4:2:0 chroma needs even dimensions. */
const buildSideExpression = (side) => `'max(2,2*round(${side}*${SCALE_FACTOR}/2))'`;

function buildCropFilter({ x, y, width, height }) {
    return `crop=iw*${Math.min(width, 1)}:ih*${Math.min(height, 1)}:iw*${x}:ih*${y}`;
}

export default function buildVideoFilter(videoStream, crop) {
    return [
        ...(crop ? [buildCropFilter(crop)] : []),
        `scale=${buildSideExpression(DISPLAY_WIDTH)}:${buildSideExpression('ih')}`,
        'setsar=1',
        ...(HDR_TRANSFERS.includes(videoStream.color_transfer) ? TONE_MAP_FILTERS : []),
        'format=yuv420p',
    ].join(',');
}
