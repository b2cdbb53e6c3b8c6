// The trade's terms. Each key is a stored value and never changes; each value is the label that users read.

export const HOOF_LABELS = { LF: 'Left fore', RF: 'Right fore', LH: 'Left hind', RH: 'Right hind' }
export const HOOF_POSITIONS = Object.keys(HOOF_LABELS)

export const HOOF_VIEW_LABELS = { lateral: 'Side', dorsal: 'Front', solar: 'Sole', heel: 'Heel' }

export const WORK_TYPE_LABELS = {
  trim: 'Trim',
  fronts: 'Fronts',
  hinds: 'Hinds',
  fullSet: 'Full set',
  refit: 'Refit',
  shoesOff: 'Shoes off',
  lostShoe: 'Lost shoe',
  remedial: 'Remedial'
}

export const SOUNDNESS_LABELS = { sound: 'Sound', uneven: 'Uneven', lame: 'Lame' }

// A shoe type is stored as its text, because farriers can also enter their own.
export const SHOE_TYPES = [
  'Barefoot', 'Concave', 'Fullered', 'Plain stamped', 'Racing plate',
  'Straight bar', 'Egg bar', 'Heart bar', 'Wedge', 'Glue-on'
]

export const BUILT_IN_CONDITION_LABELS = {
  lameness: 'Lameness',
  thrush: 'Thrush',
  whiteLineDisease: 'White line disease',
  laminitis: 'Laminitis',
  abscess: 'Abscess',
  cracks: 'Cracks',
  bruising: 'Bruising',
  seedyToe: 'Seedy toe',
  corn: 'Corn',
  flare: 'Flare',
  underrunHeels: 'Underrun heels',
  contractedHeels: 'Contracted heels',
  thinSole: 'Thin sole',
  imbalance: 'Imbalance',
  clubFoot: 'Club foot',
  navicular: 'Navicular',
  nailBind: 'Nail bind',
  overreach: 'Overreach',
  heat: 'Heat',
  raisedDigitalPulse: 'Raised digital pulse'
}
