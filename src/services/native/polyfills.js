// Web APIs that libraries need and React Native lacks. A phone entry imports this module first.

// crypto.getRandomValues, for nanoid and Firebase.
import 'react-native-get-random-values'
// React Native's URLSearchParams cannot copy another instance, as react-router's setSearchParams does.
import 'react-native-url-polyfill/auto'

import { TextDecoder } from '@exodus/bytes/encoding-lite.js'

// mp4box decodes the text tags of a video, which every iPhone recording has.
globalThis.TextDecoder ??= TextDecoder
