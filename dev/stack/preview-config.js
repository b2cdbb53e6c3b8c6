// Vite configuration of the browser preview. It maps react-native to react-native-web and swaps nothing else.

import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { transformAsync } from '@babel/core'

import { PROJECT_DIRECTORY } from '../paths.js'
import { HOST, PORTS } from '../ports.js'
import { pdfPlugin } from './pdf-plugin.js'

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/preview')
const APP_SOURCE = /^(?!.*node_modules).*\/(src|dev\/preview)\/.*\.js$/
// React Native libraries ship JSX, Flow and worklets for Metro to compile.
const LIBRARY_SOURCE = /node_modules\/(react-native-(?!web\/)[^/]+|react-router-native|@shopify\/flash-list)\/.*\.js$/
// Libraries ship their own .web.js files.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json']

async function compileSource (source, filename) {
  const { code, map } = await transformAsync(source, {
    filename,
    cwd: PROJECT_DIRECTORY,
    configFile: false,
    sourceMaps: true,
    presets: [['@babel/preset-react', { runtime: 'automatic' }]],
    plugins: ['@babel/plugin-transform-flow-strip-types', 'react-native-worklets/plugin']
  })
  return { code, map }
}

const babelPlugin = {
  name: 'babel',
  enforce: 'pre',
  transform: (source, id) => APP_SOURCE.test(id) || LIBRARY_SOURCE.test(id) ? compileSource(source, id) : null
}

const dependencyBabelPlugin = {
  name: 'babel',
  setup (build) {
    build.onLoad({ filter: /node_modules\/(react-|@shopify).*\.js$/ }, async ({ path: filePath }) => {
      if (!LIBRARY_SOURCE.test(filePath)) return null
      return { contents: (await compileSource(await readFile(filePath, 'utf8'), filePath)).code }
    })
  }
}

// mode is 'development' or 'production'.
export function createPreviewConfig ({ mode, outputDirectory }) {
  const { CLINCH_PORT_OFFSET, CLINCH_HOST } = process.env
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
    'process.env': JSON.stringify({ NODE_ENV: mode, CLINCH_PORT_OFFSET, CLINCH_HOST })
  }
  const serverOptions = {
    host: HOST,
    port: PORTS.preview,
    strictPort: true,
    proxy: { '/messages': `http://${HOST}:${PORTS.mailbox}` }
  }

  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
    mode,
    logLevel: 'error',
    define,
    plugins: [babelPlugin, pdfPlugin],
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    optimizeDeps: {
      // Imported by path: pre-bundling would start again for each new icon or date function.
      exclude: ['lucide-react-native', 'date-fns'],
      include: ['react/jsx-runtime', 'react-native-svg'],
      esbuildOptions: {
        define,
        loader: { '.js': 'jsx' },
        resolveExtensions: EXTENSIONS,
        plugins: [dependencyBabelPlugin]
      }
    },
    server: serverOptions,
    preview: serverOptions,
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      reportCompressedSize: false,
      commonjsOptions: { transformMixedEsModules: true },
      rollupOptions: { input: ['index.html', 'app.html'].map((name) => path.join(PREVIEW_DIRECTORY, name)) }
    }
  }
}
