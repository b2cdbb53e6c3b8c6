// The sample practice's clients and horses. `schedule` places each horse's visits: the latest was daysAgo, and the
// others go back by its cycle. `notes` are used from the latest visit backwards.

export const PRACTICE_CLIENTS = [
  {
    name: 'Hannah Pryce',
    phone: '07700 900101',
    email: 'hannah@example.com',
    location: 'Oak Farm',
    notes: 'Gate code is on the tack room door. Ring when ten minutes away.',
    horses: [
      {
        name: 'Biscuit',
        breed: 'Welsh Section D',
        age: 14,
        colour: 'Bay',
        shoeingType: 'Fronts only',
        tags: ['remedial', 'front'],
        handlingNotes: 'Leans on the left hind. Do it last.',
        schedule: { daysAgo: 42, visitCount: 6, workType: 'fronts', coat: 'bay', isFollowedClosely: true },
        notes: [
          'Packed the frog. Outside heel still low, left a little more length.',
          'Toe brought back. Thrush deep in the central sulcus.',
          'Smelly frog on the left fore. Owner to pick out daily.'
        ]
      },
      {
        name: 'Monty',
        breed: 'Irish cob',
        age: 9,
        colour: 'Black',
        shoeingType: 'Barefoot',
        schedule: { daysAgo: 0, visitCount: 4, workType: 'trim', coat: 'black' },
        notes: ['Routine trim, rolled the toes.', 'Heels opening up well since going barefoot.']
      }
    ]
  },
  {
    name: 'Amélie Dubois',
    phone: '07700 900102',
    location: 'The Paddocks',
    horses: [
      {
        name: 'Zoë’s Promise',
        breed: 'Selle Français',
        age: 8,
        colour: 'Grey',
        shoeingType: 'Full set',
        tags: ['competition'],
        schedule: { daysAgo: 0, visitCount: 4, workType: 'fullSet', coat: 'grey', rfConditionIds: ['cracks'] },
        notes: ['Toe crack on the right fore is growing out. Side clips again.', 'Stud holes in all four.']
      }
    ]
  },
  {
    name: 'Tom Ashby',
    phone: '07700 900103',
    location: 'Mill Lane',
    horses: [
      {
        name: 'Pepper',
        breed: 'Thoroughbred',
        age: 11,
        colour: 'Dark bay',
        shoeingType: 'Full set',
        tags: ['hind'],
        schedule: { daysAgo: 46, visitCount: 5, workType: 'fullSet', coat: 'bay' },
        notes: ['Refitted the hinds, new fronts.', 'Overreached and caught the heel bulb. Boots advised.']
      },
      { name: 'Juniper', breed: 'Shetland', age: 3, colour: 'Piebald' }
    ]
  },
  {
    name: 'Síle O’Neill',
    phone: '+353 87 555 0104',
    location: 'Mill Lane',
    horses: [
      {
        name: 'Rowan',
        breed: 'Connemara',
        age: 6,
        colour: 'Grey',
        shoeingType: 'Fronts only',
        schedule: { daysAgo: 40, visitCount: 3, workType: 'fronts', coat: 'grey', lfConditionIds: ['bruising'] },
        notes: ['Some bruising at the inside heel, seated the shoe out.']
      },
      {
        name: 'Chloé',
        breed: 'New Forest',
        age: 19,
        colour: 'Chestnut',
        shoeingType: 'Barefoot',
        cycleWeeks: 8,
        tags: ['laminitic'],
        schedule: { daysAgo: 17, visitCount: 3, workType: 'trim', coat: 'bay' },
        notes: ['White line much tighter now that she is off the grass.']
      }
    ]
  },
  {
    name: 'Brook Riding School',
    phone: '01632 960105',
    email: 'office@brook.example',
    location: 'Brook End',
    horses: ['Dolly', 'Major', 'Smudge', 'Toffee'].map((name, index) => ({
      name,
      breed: 'Cob',
      age: 10 + 2 * index,
      shoeingType: 'Full set',
      tags: ['school'],
      schedule: { daysAgo: 9, visitCount: 2, workType: 'refit', coat: index % 2 === 0 ? 'black' : 'grey' },
      notes: ['Plenty of wear from the road work.']
    }))
  },
  {
    name: 'Gareth Lloyd',
    phone: '07700 900106',
    location: 'Pen-y-bryn',
    horses: [
      {
        name: 'Seren',
        breed: 'Welsh Section A',
        age: 22,
        colour: 'Grey',
        cycleWeeks: 10,
        schedule: { daysAgo: 23, visitCount: 2, workType: 'trim', coat: 'grey' },
        notes: ['Stiff behind. Kept the feet low.']
      }
    ]
  },
  { name: 'Jo Whitaker', phone: '07700 900107', location: 'Oak Farm', horses: [{ name: 'Fig', age: 4 }] }
]
