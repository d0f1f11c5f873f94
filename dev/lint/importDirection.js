const BELOW_COMPONENTS = ['queries', 'theme', 'context', 'stores', 'icons', 'lib', 'types']

/** The parts of `src` that each file or folder may import. */
const MAY_IMPORT = {
  'index.ts': ['App.tsx', 'platform', 'lib', 'types'],
  'src/App.tsx': ['navigation', 'screens', 'components', ...BELOW_COMPONENTS],
  'src/navigation': ['navigation', 'screens', 'components', ...BELOW_COMPONENTS],
  'src/screens': ['components', ...BELOW_COMPONENTS],
  'src/components': ['components', ...BELOW_COMPONENTS],
  'src/components/common': ['components/common', 'theme', 'context', 'icons', 'lib', 'types'],
  'src/queries': ['queries', 'stores', 'context', 'lib', 'types'],
  'src/theme': ['theme', 'context', 'types'],
  'src/context': ['context', 'stores', 'lib', 'types'],
  'src/stores': ['stores', 'lib', 'types'],
  'src/icons': ['icons', 'types'],
  'src/platform': ['platform', 'lib', 'types'],
  'src/lib': ['lib', 'types'],
  'src/types': ['types'],
}

const zonesInsideApp = Object.entries(MAY_IMPORT).map(([target, except]) => ({
  target,
  from: 'src',
  except,
  message: `From src, ${target} may import only ${except.join(', ')}.`,
}))

const zonesAroundApp = [
  {
    target: ['index.ts', 'src', 'modules', 'plugins'],
    from: ['dev', 'test'],
    message: 'A release is built without dev and test.',
  },
  { target: 'dev', from: 'test', message: 'Imports run from test to dev to src, never back.' },
  { target: ['modules', 'plugins'], from: 'src', message: 'Native parts depend only on Expo.' },
  {
    target: 'src/!(platform)/**',
    from: 'modules',
    message: 'Only src/platform talks to a native module.',
  },
]

function plainNodeRule(files, { allowTypeImports }) {
  const message = 'This folder has to run on plain Node.'
  const patterns = [{ regex: '^@?(react|expo)', allowTypeImports, message }]
  return {
    files: [files],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  }
}

module.exports = [
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...zonesInsideApp, ...zonesAroundApp] }],
    },
  },
  plainNodeRule('src/{lib,stores}/**/*.ts', { allowTypeImports: false }),
  plainNodeRule('src/types/**/*.ts', { allowTypeImports: true }),
]
