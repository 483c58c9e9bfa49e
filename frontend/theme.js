/** Design tokens: every color, font, radius, spacing and duration in the app. See LOOK.md. */

export const colors = {
    action: '#0769CB',
    onAction: '#FFFFFF',
    sky: '#2198FF',
    skySoft: '#94C8F8',
    tint: '#E6F2FF',

    background: '#FFFFFF',
    surface: '#F4F5F7',
    hairline: '#E3E6EA',
    outline: '#C4C9D0',
    skeleton: '#EBEDF0',
    windowBackground: '#DDE1E8',
    transparent: 'rgba(0, 0, 0, 0)',

    text: '#111418',
    secondaryText: '#636A73',
    idleIcon: '#8C939C',

    streak: '#C2410C',
    streakTint: '#FFF0E6',
    success: '#15803D',
    successTint: '#ECF9F0',
    liked: '#FE5555',
    danger: '#C81E1E',
    dangerTint: '#FDEDED',

    ownBubble: '#0769CB',
    onOwnBubble: '#FFFFFF',
    onOwnBubbleMuted: '#E6F2FF',
    otherBubble: '#D6E9FB',

    dark: '#111418',
    darkSurface: '#262B33',
    onDark: '#FFFFFF',
    onDarkMuted: '#AEB6C1',
    onDarkAccent: '#B5DBFF',

    mediaBackground: '#000000',
    onPhoto: '#FFFFFF',
    onPhotoMuted: 'rgba(255, 255, 255, 0.88)',
    onPhotoTrack: 'rgba(255, 255, 255, 0.4)',
    // White text on lightPill needs a photo gradient beneath it; darkPill works on any photo.
    lightPill: 'rgba(255, 255, 255, 0.18)',
    darkPill: 'rgba(0, 0, 0, 0.6)',
    scrim: 'rgba(17, 20, 24, 0.45)',
};

/** Props for LinearGradient. The darker 55% keeps white text at 4.5:1 on a pure white photo. */
export const gradients = {
    photoTop: {
        colors: [
            'rgba(0, 0, 0, 0.7)',
            'rgba(0, 0, 0, 0.55)',
            'rgba(0, 0, 0, 0.18)',
            'rgba(0, 0, 0, 0)',
        ],
        locations: [0, 0.55, 0.82, 1],
    },
    photoBottom: {
        colors: [
            'rgba(0, 0, 0, 0)',
            'rgba(0, 0, 0, 0.18)',
            'rgba(0, 0, 0, 0.56)',
            'rgba(0, 0, 0, 0.82)',
        ],
        locations: [0, 0.18, 0.45, 1],
    },
};

/** Text overlay palette. Recipes store the key; `contrast` is readable on `color` and behind it. */
export const overlayColors = {
    white: { color: '#FFFFFF', contrast: '#111418' },
    black: { color: '#111418', contrast: '#FFFFFF' },
    blue: { color: '#0769CB', contrast: '#FFFFFF' },
    green: { color: '#4ADE80', contrast: '#111418' },
    yellow: { color: '#FFD43B', contrast: '#111418' },
    orange: { color: '#FF8A3D', contrast: '#111418' },
    red: { color: '#DC2626', contrast: '#FFFFFF' },
    purple: { color: '#7C3AED', contrast: '#FFFFFF' },
};

/** Translucent layers from which photo and video filters are composed. */
export const filterTints = {
    warm: 'rgba(255, 147, 41, 0.18)',
    cool: 'rgba(33, 120, 255, 0.16)',
    fade: 'rgba(255, 255, 255, 0.2)',
    dusk: 'rgba(112, 48, 190, 0.2)',
    gold: 'rgba(255, 200, 60, 0.2)',
    shade: 'rgba(8, 14, 24, 0.22)',
    vignette: '#000000',
};

export const fonts = {
    regular: 'Outfit_400Regular',
    medium: 'Outfit_500Medium',
    semiBold: 'Outfit_600SemiBold',
    bold: 'Outfit_700Bold',
    accentMedium: 'Poppins_500Medium',
    accentSemiBold: 'Poppins_600SemiBold',
    chip: 'Mulish_700Bold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, color = colors.text) {
    return { fontFamily, fontSize, lineHeight, color };
}

/** The variants of AppText. */
export const textStyles = {
    display: createTextStyle(fonts.bold, 56, 64),
    headline: createTextStyle(fonts.bold, 30, 36),
    wordmark: { ...createTextStyle(fonts.bold, 26, 32), letterSpacing: -0.5 },
    stat: createTextStyle(fonts.semiBold, 24, 30),
    title: createTextStyle(fonts.semiBold, 22, 28),
    heading: createTextStyle(fonts.semiBold, 17, 22),
    name: createTextStyle(fonts.semiBold, 15, 20),
    button: createTextStyle(fonts.semiBold, 15, 20),
    body: createTextStyle(fonts.regular, 15, 21),
    bodyMedium: createTextStyle(fonts.medium, 15, 21),
    secondary: createTextStyle(fonts.regular, 14, 19, colors.secondaryText),
    link: createTextStyle(fonts.semiBold, 14, 19, colors.action),
    label: createTextStyle(fonts.medium, 13, 17, colors.secondaryText),
    labelStrong: createTextStyle(fonts.semiBold, 13, 17),
    caption: createTextStyle(fonts.regular, 12, 16, colors.secondaryText),
    tiny: createTextStyle(fonts.medium, 11, 14, colors.secondaryText),
    error: createTextStyle(fonts.medium, 13, 17, colors.danger),
    chip: createTextStyle(fonts.chip, 13, 17),
    count: createTextStyle(fonts.accentSemiBold, 16, 22),
    chat: createTextStyle(fonts.accentMedium, 14, 21),
    onPhoto: createTextStyle(fonts.accentMedium, 13, 19, colors.onPhoto),
    onPhotoStrong: createTextStyle(fonts.accentSemiBold, 13, 19, colors.onPhoto),
    onPhotoSmall: createTextStyle(fonts.accentMedium, 11, 16, colors.onPhoto),
};

/** Text follows the phone's size setting up to WCAG's 200%. iOS alone goes beyond 350%. */
export const MAX_FONT_SCALE = 2;

export const radii = {
    tabBar: 40,
    post: 35,
    sheet: 24,
    card: 24,
    bubble: 16,
    button: 14,
    field: 14,
    chip: 12,
    tile: 12,
    pill: 999,
    avatarRatio: 0.42,
};

export const spacing = { xs: 4, sm: 8, md: 10, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const sizes = {
    touchTarget: 44,
    field: 50,
    header: 52,
    tabBar: 64,
    icon: 24,
    avatar: 44,
    maxContentWidth: 480,
    postOverlap: 33,
};

export const shadows = {
    tabBar: '0 -2px 8px rgba(17, 20, 24, 0.08)',
    floating: '0 6px 20px rgba(17, 20, 24, 0.18)',
    // Keeps a white photo apart from the white background.
    photoEdge: '0 0 0 0.5px rgba(17, 20, 24, 0.14)',
};

export const motion = {
    pressedScale: 0.93,
    // Full-width rows and cards move about as many points at this scale as a button does at 0.93.
    widePressedScale: 0.97,
    moveMs: 300,
    fadeMs: 200,
    pulseMs: 800,
};

export const opacities = { disabled: 0.45, pressed: 0.6 };
