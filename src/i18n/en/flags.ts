export const flags = {
  title: 'Things to check',
  noFlags: 'None of the five checks raised a point.',
  question: 'Ask the agent',
  unknownTitle: 'Couldn’t be checked',
  unknownSummary: 'Couldn’t be checked: {{topics}}',
  notFlaggedTitle: 'No point raised',
  addDetails: 'Add the missing details',
  scope:
    'These five checks use only the details you saved and public maps. They change no score and do not replace an inspection or the agent’s disclosure. Thresholds as of {{date}}.',
  topics: {
    water: 'Water depth at this floor',
    seismic: 'Seismic standard',
    tenure: 'Land tenure',
    reserve: 'Repair reserve',
    taxArea: 'Area for the tax deduction',
  },
  notFlagged: {
    water: 'No mapped depth reaches this floor. Lifts, power and water can still fail in a flood.',
    seismic: 'Probably built to the new standard, in force since 1981.',
    tenure: 'Freehold.',
    reserve: 'Not below the ministry’s guideline range.',
    taxArea: 'Not close to a threshold. A unit under 50 m² may still not qualify.',
  },
  missingInputs: {
    landTenure: 'It isn’t recorded whether the land is freehold or leasehold.',
    repairFundYen: 'The monthly repair reserve isn’t recorded.',
    totalFloors: 'The guideline is higher for towers, and the number of floors isn’t recorded.',
    floor: 'The building is in a mapped water zone, and the unit’s floor isn’t recorded.',
    exactPoint:
      'Deeper water is mapped near the town centre, and the building’s coordinates aren’t recorded.',
    hazardData: '{{hazards}}: no depth is known here. See the local hazard map.',
  },
  kinds: {
    waterReach: {
      title: 'Water may reach this floor',
      reason: '{{hazards}}: the mapped depth here may reach {{floor}}.',
      question:
        'Has the building ever flooded? Where is the electrical room, and are there flood barriers and flood insurance?',
    },
    oldSeismicStandard: {
      title: 'Probably the old seismic standard',
      reason:
        'Completed in {{builtYear}}, so the permit probably predates the standard of June 1981. Loans and the mortgage tax deduction may need proof of seismic conformity.',
      question:
        'Has the building had a seismic assessment or retrofit, and is there a conformity certificate (耐震基準適合証明書)?',
    },
    uncertainSeismicStandard: {
      title: 'Seismic standard depends on the permit date',
      reason:
        'Completed in {{builtYear}}. The new standard applies to permits from 1 June 1981, and construction takes over a year, so it could be either.',
      question: 'What is the date on the building permit (建築確認済証)?',
    },
    leasehold: {
      title: 'Leasehold land',
      reason:
        'You would not own the land. Leaseholds usually sell for less, which raises the value score. Ground rent applies and loans can be restricted.',
      question:
        'Is the lease renewable or fixed-term, how many years remain, and what are the ground rent, renewal and demolition costs?',
    },
    lowReserve: {
      title: 'Repair reserve below the guideline',
      reason:
        '¥{{yenPerM2}} per m² a month, against the ministry’s ¥{{guidelineMinYenPerM2}}–{{guidelineMaxYenPerM2}} over a whole repair plan. An increase or a one-off levy may follow.',
      question:
        'May I see the long-term repair plan and the reserve balance? Are any increases or levies planned?',
    },
    nearTaxArea: {
      title: 'Area near the {{thresholdM2}} m² tax threshold',
      reason:
        'The listed {{area}} is normally measured to the wall centres. The mortgage tax deduction uses the registered area, about 5–8% smaller, which may be under {{thresholdM2}} m².',
      question: 'What is the registered floor area (登記簿面積)?',
    },
  },
};
