/** SVG drawings of conditioning equipment. The origin is on the floor, under the object's center. */
import { GRAPHITE, IRON, STEEL } from './palettes.js';

const WOOD = '#E6BE8A';

function drawRings({ accent }) {
    const drawRing = (x, y) => `<g transform="translate(${x} ${y})">
        <circle r="128" stroke="${WOOD}" stroke-width="36"/>
        <circle r="138" stroke="#B98B55" stroke-width="8" opacity=".6"/>
        <rect x="-19" y="-900" width="38" height="800" rx="8" fill="${IRON}"/>
        <rect x="-27" y="-300" width="54" height="62" rx="10" fill="${accent}"/>
    </g>`;
    return drawRing(-185, -250) + drawRing(185, -290);
}

function drawRower({ accent }) {
    return `<g stroke-linecap="round">
        <path d="M-280 -260L-350 -14M-400 -14H-290M-260 -240L-110 -130M390 -130L410 -14M360 -14H450M-250 -380L-130 -490" stroke="${IRON}" stroke-width="28"/>
        <path d="M-110 -135H440" stroke="${STEEL}" stroke-width="32"/>
        <circle cx="-280" cy="-270" r="160" fill="url(#iron)"/>
        <circle cx="-280" cy="-270" r="95" stroke="#4B5663" stroke-width="64" stroke-dasharray="7 14" stroke-linecap="butt"/>
        <circle cx="-280" cy="-270" r="42" fill="${accent}"/>
        <path d="M-120 -300H-30" stroke="${STEEL}" stroke-width="7"/>
        <path d="M-28 -330V-272M-60 -205L10 -105" stroke="${IRON}" stroke-width="30"/>
        <rect x="130" y="-200" width="160" height="46" rx="22" fill="${accent}"/>
        <rect x="-165" y="-580" width="120" height="110" rx="16" fill="${IRON}"/>
        <path d="M-145 -520H-125L-113 -552L-97 -497L-85 -525H-65" stroke="${accent}" stroke-width="7"/>
    </g>`;
}

function drawShoe({ accent }) {
    return `<path d="M-370 -90C-390 -200 -365 -290 -345 -365C-300 -370 -290 -290 -205 -295C-150 -300 -150 -400 -95 -395C0 -290 140 -225 300 -190C380 -172 405 -135 400 -100Z" fill="url(#iron)"/>
        <path d="M-372 -100C-384 -170 -376 -220 -366 -265C-290 -230 -245 -170 -235 -100Z" fill="${accent}"/>
        <path d="M-385 -115C-150 -135 150 -70 405 -120C410 -50 330 -8 230 -8H-340C-395 -8 -405 -70 -385 -115Z" fill="#F4F7FA"/>
        <g stroke-linecap="round">
            <path d="M-345 -8H230C280 -8 320 -18 352 -36" stroke="${accent}" stroke-width="16"/>
            <path d="M-62 -345L-105 -300M-10 -305L-52 -258M46 -272L6 -224M106 -244L70 -198" stroke="#F4F7FA" stroke-width="15"/>
            <path d="M-320 -62C-220 -76 -120 -60 -30 -52" stroke="#C3CED9" stroke-width="10"/>
            <path d="M190 -172L320 -145M170 -142L290 -125" stroke="#56616E" stroke-width="9" stroke-dasharray="0.1 22"/>
        </g>`;
}

function drawStopwatch({ accent }) {
    return `<g transform="translate(0 -270)">
        <path d="M0 -250V-330M170 -190L212 -238" stroke="${IRON}" stroke-width="48"/>
        <rect x="-62" y="-362" width="124" height="48" rx="18" fill="${accent}"/>
        <circle r="270" fill="url(#iron)"/><circle r="222" fill="#F4F7FA"/>
        <path d="M0 0V-165A165 165 0 0 1 143 82Z" fill="${accent}" opacity=".75"/>
        <circle r="191" stroke="${GRAPHITE}" stroke-width="26" stroke-dasharray="7 93" stroke-dashoffset="3"/>
        <path d="M-30 -17L150 86" stroke="${IRON}" stroke-width="14" stroke-linecap="round"/>
        <circle r="22" fill="${IRON}"/>
    </g>`;
}

function drawPlyoBox({ accent }) {
    return `<path d="M-370 -380H30V0H-370Z" fill="${WOOD}"/>
        <path d="M30 -380L150 -440V-50L30 0Z" fill="#B98B55"/>
        <path d="M-370 -380L-240 -440H150L30 -380Z" fill="#F6DAB0"/>
        <path d="M-359 -380V0M19 -380V0" stroke="#C99B63" stroke-width="22" stroke-dasharray="54"/>
        <rect x="-245" y="-305" width="150" height="46" rx="23" fill="${IRON}"/>
        <circle cx="240" cy="-135" r="150" fill="url(#iron)"/>
        <path d="M240 -283C160 -210 160 -60 240 13C320 -60 320 -210 240 -283Z" fill="${accent}"/>
        <path d="M240 -190V-76" stroke="${IRON}" stroke-width="34" stroke-dasharray="8 18"/>`;
}

function drawAbWheel({ accent }) {
    return `<path d="M-330 -60H330L440 60H-440Z" fill="${accent}" opacity=".85"/>
        <path d="M-300 -220H300" stroke="${STEEL}" stroke-width="30"/>
        <path d="M-330 -220H-190" stroke="${IRON}" stroke-width="66" stroke-linecap="round"/>
        <path d="M-40 -440A110 220 0 0 0 -40 0H40V-440Z" fill="${IRON}"/>
        <ellipse cx="40" cy="-220" rx="110" ry="220" fill="${GRAPHITE}"/>
        <ellipse cx="46" cy="-220" rx="72" ry="156" stroke="${accent}" stroke-width="16"/>
        <path d="M52 -220H220" stroke="${STEEL}" stroke-width="30" stroke-linecap="round"/>
        <path d="M195 -220H335" stroke="${IRON}" stroke-width="66" stroke-linecap="round"/>`;
}

export default {
    rings: drawRings,
    rower: drawRower,
    shoe: drawShoe,
    stopwatch: drawStopwatch,
    plyoBox: drawPlyoBox,
    abWheel: drawAbWheel,
};
