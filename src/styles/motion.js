// Reanimated skips these animations when the system asks for reduced motion.

import { Easing } from 'react-native-reanimated'

export const PAGE_TRANSITION = { duration: 280, easing: Easing.out(Easing.cubic) }
export const STATE_TRANSITION = { duration: 150 }
