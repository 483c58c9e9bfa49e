/** SVG drawings of food. The origin is on the table, under the object's center. */
import { IRON } from './palettes.js';

function drawMealBowl({ accent }) {
    const drawLeaf = (angle, color) =>
        `<ellipse cx="-190" cy="-360" rx="48" ry="115" fill="${color}" transform="rotate(${angle} -190 -250)"/>`;
    const drawSalmon = (x) => `<g transform="translate(${x} -310) rotate(20)">
        <rect x="-36" y="-90" width="72" height="170" rx="22" fill="#FF8A5C"/>
        <path d="M-26 -58L26 -40M-26 -22L26 -4M-26 14L26 32" stroke="#FFD9C4" stroke-width="7"/>
    </g>`;
    return `<path d="M60 -300L300 -620M90 -290L365 -580" stroke="${IRON}" stroke-width="15" stroke-linecap="round"/>
        ${drawLeaf(-40, '#2F8F4E')}${drawLeaf(14, '#3EA55B')}${drawLeaf(-14, '#6CC66F')}
        <circle cy="-270" r="175" fill="#FFF8EA"/>
        <path d="M-70 -395L-48 -404M0 -415L22 -408M50 -380L68 -366M0 -365L18 -374" stroke="#E4D5B5" stroke-width="9" stroke-linecap="round"/>
        ${drawSalmon(150)}${drawSalmon(232)}
        <ellipse cx="-90" cy="-300" rx="82" ry="68" fill="#fff"/><circle cx="-90" cy="-304" r="36" fill="#FFB627"/>
        <circle cx="-235" cy="-280" r="44" fill="#E5412F"/><circle cx="45" cy="-275" r="38" fill="#E5412F"/>
        <path d="M-350 -255H350C345 -130 260 -50 140 -26V0H-140V-26C-260 -50 -345 -130 -350 -255Z" fill="url(#iron)"/>
        <path d="M-346 -255H346" stroke="${accent}" stroke-width="22" stroke-linecap="round"/>`;
}

function drawShaker({ accent }) {
    return `<g transform="translate(-90 0)">
        <path d="M-150 -460H150L122 -30Q120 0 90 0H-90Q-120 0 -122 -30Z" fill="#fff" opacity=".4"/>
        <path d="M-128 -340Q-60 -370 0 -340T128 -340L108 -36Q106 -14 84 -14H-84Q-106 -14 -108 -36Z" fill="#F3DFC4"/>
        <path d="M66 -290V-70" stroke="${IRON}" opacity=".5" stroke-width="40" stroke-dasharray="6 44"/>
        <rect x="30" y="-625" width="76" height="90" rx="18" fill="${accent}"/>
        <path d="M-165 -445V-510L-110 -565H110L165 -510V-445Z" fill="${IRON}"/>
    </g>
    <path d="M190 -185C90 -240 40 -110 110 -25C140 10 170 0 190 -8C210 0 240 10 270 -25C340 -110 290 -240 190 -185Z" fill="#9BD34F"/>
    <path d="M190 -185Q186 -225 206 -250" stroke="${IRON}" stroke-width="11" stroke-linecap="round"/>
    <path d="M204 -222Q235 -275 285 -252Q255 -205 204 -222Z" fill="#2F8F4E"/>`;
}

export default { mealBowl: drawMealBowl, shaker: drawShaker };
