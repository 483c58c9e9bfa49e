/** Lint rules, including the import directions that docs/architecture.md describes. */
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TASK_QUEUES = {
    group: ['firebase-admin/functions'],
    message: 'Task queues do not run on the emulator. Register a sweep instead.',
};
const PACKAGE_INDEXES = {
    regex: '^(iconsax-react-nativejs|@expo-google-fonts/[a-z]+)$',
    message: 'The package index adds megabytes to the bundle. Import one icon or font weight.',
};
const FIREBASE_CLIENT = {
    regex: '^firebase(/|$)',
    message: 'Only backend/ and firebase.config.js import the Firebase client.',
};
const FIRESTORE_SDK = {
    regex: '^firebase/firestore',
    message: "A static import adds the SDK to the web's first script. Use backend/firebase/.",
};
const FIREBASE_SERVER = {
    regex: '^(firebase-admin|firebase-functions|node:)',
    message: 'This file is bundled into the app and cannot import server modules.',
};
const NETWORK_MODULES = {
    regex: '^expo(-network|-file-system|-sharing|/fetch)',
    message: 'backend/health/ must not import a module that can reach a network.',
};

const IMPORT_ZONES = [
    { target: './backend', from: './frontend' },
    { target: './functions', from: ['./frontend', './backend'] },
    {
        target: ['./frontend', './backend', './functions/domain'],
        from: './functions',
        except: ['./domain'],
    },
    {
        target: ['./frontend', './backend', './functions', './App.js', './index.js'],
        from: ['./dev', './test'],
    },
    {
        target: './backend/health',
        from: './backend',
        except: ['./health', './device/accountStorage.js'],
    },
];

const HEALTH_DIRECTORIES = [
    'backend/health',
    'frontend/components/3.1_Tracker',
    'frontend/components/3.2_DailyWrap',
    'frontend/components/3.3_MetricHistory',
    'frontend/helper/health',
    'frontend/hooks/health',
];
const HEALTH_IMPORTERS = [
    ...HEALTH_DIRECTORIES.map((directory) => `${directory}/**`),
    'frontend/screens/3.{1_Tracker,2_DailyWrap,3_MetricHistory}.js',
    'frontend/components/5.3_Settings/HealthSettings.js',
];
// These return no health data: account removal calls one, and the navigator mounts the other.
const HEALTH_EXCEPTIONS = ['./eraseHealthData.js', './HealthSync.js'];
const HEALTH_ZONES = HEALTH_DIRECTORIES.map((directory) => ({
    target: '.',
    from: directory,
    except: HEALTH_EXCEPTIONS,
    message: 'Only the Progress screens and HealthSettings may read health data.',
}));

const MISSING_INTL_CLASSES = [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
].map((property) => ({ object: 'Intl', property, message: 'Hermes does not have it.' }));

function restrictImports(...patterns) {
    return {
        'no-restricted-imports': [
            'error',
            { patterns: [TASK_QUEUES, PACKAGE_INDEXES, ...patterns] },
        ],
    };
}

export default defineConfig([
    globalIgnores(['**/dist', '**/.expo', '.local', 'test-results']),
    expoConfig,
    {
        languageOptions: { ecmaVersion: 'latest' },
        settings: { 'import/ignore': ['node_modules'] },
        rules: {
            ...restrictImports(),
            'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
            'no-restricted-properties': ['error', ...MISSING_INTL_CLASSES],
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
        },
    },
    {
        files: ['functions/**', 'dev/**', 'test/**', '*.config.{js,cjs}'],
        ignores: ['functions/domain/**'],
        languageOptions: { globals: globals.node },
    },
    { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
    { files: ['functions/**'], rules: restrictImports(FIREBASE_CLIENT) },
    { files: ['backend/**'], rules: restrictImports(FIREBASE_SERVER, FIRESTORE_SDK) },
    { files: ['backend/firebase/createFirestore.js'], rules: restrictImports(FIREBASE_SERVER) },
    {
        files: ['App.js', 'frontend/**', 'functions/domain/**'],
        rules: restrictImports(FIREBASE_CLIENT, FIREBASE_SERVER),
    },
    {
        files: ['App.js', 'frontend/**', 'backend/**'],
        ignores: HEALTH_IMPORTERS,
        rules: {
            'import/no-restricted-paths': ['error', { zones: [...IMPORT_ZONES, ...HEALTH_ZONES] }],
        },
    },
    {
        files: ['backend/health/**', 'backend/device/accountStorage.js'],
        rules: {
            ...restrictImports(FIREBASE_CLIENT, FIREBASE_SERVER, NETWORK_MODULES),
            'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'console'],
        },
    },
    {
        files: ['frontend/**'],
        ignores: ['frontend/theme.js'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|(Outfit|Poppins|Mulish)_)/i]',
                    message: 'Color and font literals belong in frontend/theme.js.',
                },
            ],
        },
    },
]);
