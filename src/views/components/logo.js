import { View } from 'react-native'
import { SvgXml } from 'react-native-svg'

import { LOGO_SVG } from '#shared/logo.js'

export function Logo ({ size = 56 }) {
  return <View aria-hidden><SvgXml xml={LOGO_SVG} width={size} height={size} /></View>
}
