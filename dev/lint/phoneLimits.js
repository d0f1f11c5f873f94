// What is banned here works in Node and in a browser, so no test would notice it.
const MISSING = 'A phone does not have this.'
const USE_HTTP = 'Send requests through the Http service.'
const IOS_ONLY = "This works only on iOS. Use the app's own dialog."

const globals = (names, message) => names.map((name) => ({ name, message }))
const members = (object, names, message) => names.map((property) => ({ object, property, message }))
const properties = (names, message) => names.map((property) => ({ property, message }))

const bannedGlobals = [
  ...globals(['Buffer', 'crypto', 'document', 'localStorage'], MISSING),
  ...globals(['FinalizationRegistry', 'Iterator', 'Temporal'], MISSING),
  ...globals(['fetch', 'FormData', 'XMLHttpRequest'], USE_HTTP),
]

const bannedProperties = [
  ...members('AbortSignal', ['abort'], MISSING),
  ...members('Array', ['fromAsync'], MISSING),
  ...members('Map', ['groupBy'], MISSING),
  ...members('navigator', ['onLine'], MISSING),
  ...members('Object', ['groupBy'], MISSING),
  ...members('RegExp', ['escape'], MISSING),
  ...members('Symbol', ['dispose', 'asyncDispose'], MISSING),
  ...members('Uint8Array', ['fromBase64', 'fromHex'], MISSING),
  ...members('Alert', ['prompt'], IOS_ONLY),
  ...properties(['toSorted', 'throwIfAborted'], MISSING),
  ...properties(['toBase64', 'toHex', 'setFromBase64', 'setFromHex'], MISSING),
  ...properties(
    ['localeCompare'],
    'Hermes builds a collator at each call. Share an Intl.Collator.',
  ),
  ...properties(['isInternetReachable'], 'A NAS at home needs no internet. Use isConnected.'),
  ...properties(['webUrl'], 'It misses magnet links. Read the shared text.'),
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
    message: MISSING,
  },
]

const bannedSyntax = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no v flag.' },
  {
    selector:
      'MemberExpression[property.name!="next"] > CallExpression.object' +
      ':matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], ' +
      '[callee.property.name="matchAll"])',
    message: "Hermes's iterators have no helper methods. Spread into an array first.",
  },
  {
    selector:
      'MemberExpression[property.name="reason"]' +
      ':matches([object.name="signal"], [object.property.name="signal"])',
    message: "React Native's signals carry no reason. Test signal.aborted.",
  },
  {
    selector:
      '[callee.property.name=/^(NumberFormat|toLocaleString)$/] Literal[value=/^(unit|compact)$/]',
    message: 'Hermes has only part of this number style.',
  },
]

const bannedImports = {
  paths: [
    { name: 'react-native', importNames: ['ActionSheetIOS'], message: IOS_ONLY },
    {
      name: 'react-native',
      importNames: ['Clipboard', 'InteractionManager', 'SafeAreaView'],
      message: 'React Native has deprecated this.',
    },
    {
      name: 'expo-file-system/legacy',
      // The classes have these only in a form that blocks the JavaScript thread, or counts less space.
      allowImportNames: [
        'deleteAsync',
        'getFreeDiskStorageAsync',
        'getInfoAsync',
        'readDirectoryAsync',
      ],
      message: 'Use the File and Directory classes.',
    },
  ],
  patterns: [{ regex: '^node:', message: MISSING }],
}

module.exports = {
  files: ['index.ts', '{src,modules}/**/*.{ts,tsx}'],
  rules: {
    'no-restricted-globals': ['error', ...bannedGlobals],
    'no-restricted-imports': ['error', bannedImports],
    'no-restricted-properties': ['error', ...bannedProperties],
    'no-restricted-syntax': ['error', ...bannedSyntax],
  },
}
