/** `topic` selects the explanation under `sources:topics`. Citations are not translated. */
export const SOURCE_TOPICS = [
  {
    topic: 'energy',
    citations: [
      {
        title: 'A new predictive equation for resting energy expenditure in healthy individuals',
        publication: 'Mifflin et al., Am J Clin Nutr, 1990',
        url: 'https://doi.org/10.1093/ajcn/51.2.241',
      },
      {
        title: 'What is the required energy deficit per unit weight loss?',
        publication: 'Hall, Int J Obes, 2008',
        url: 'https://doi.org/10.1038/sj.ijo.0803720',
      },
    ],
  },
  {
    topic: 'macronutrients',
    citations: [
      {
        title: 'Dietary Reference Intakes for energy and macronutrients',
        publication: 'Institute of Medicine, 2005',
        url: 'https://doi.org/10.17226/10490',
      },
      {
        title: 'Meta-analysis of protein intake and resistance training',
        publication: 'Morton et al., Br J Sports Med, 2018',
        url: 'https://doi.org/10.1136/bjsports-2017-097608',
      },
      {
        title: 'Reference intakes for food labels',
        publication: 'Regulation (EU) No 1169/2011, Annex XIII',
        url: 'https://eur-lex.europa.eu/eli/reg/2011/1169/oj',
      },
      {
        title: 'Nutrition support for adults',
        publication: 'NICE guideline CG32',
        url: 'https://www.nice.org.uk/guidance/cg32',
      },
    ],
  },
  {
    topic: 'micronutrients',
    citations: [
      {
        title: 'Dietary Reference Intakes: The Essential Guide to Nutrient Requirements',
        publication: 'Institute of Medicine, 2006',
        url: 'https://doi.org/10.17226/11537',
      },
      {
        title: 'Dietary Reference Intakes for Calcium and Vitamin D',
        publication: 'Institute of Medicine, 2011',
        url: 'https://doi.org/10.17226/13050',
      },
      {
        title: 'Dietary Reference Intakes for Sodium and Potassium',
        publication: 'National Academies, 2019',
        url: 'https://doi.org/10.17226/25353',
      },
    ],
  },
  {
    topic: 'recovery',
    citations: [
      {
        title: 'Sleep time duration recommendations',
        publication: 'Hirshkowitz et al., Sleep Health, 2015',
        url: 'https://doi.org/10.1016/j.sleh.2014.12.010',
      },
      {
        title: 'Sleep quality recommendations',
        publication: 'Ohayon et al., Sleep Health, 2017',
        url: 'https://doi.org/10.1016/j.sleh.2016.11.006',
      },
      {
        title: 'Monitoring training with heart-rate variability',
        publication: 'Plews et al., Int J Sports Physiol Perform, 2014',
        url: 'https://doi.org/10.1123/ijspp.2013-0455',
      },
    ],
  },
  {
    topic: 'training',
    citations: [
      {
        title: '2024 Adult Compendium of Physical Activities',
        publication: 'Herrmann et al., J Sport Health Sci, 2024',
        url: 'https://doi.org/10.1016/j.jshs.2023.10.010',
      },
      {
        title: 'A new approach to monitoring exercise training',
        publication: 'Foster et al., J Strength Cond Res, 2001',
        url: 'https://pubmed.ncbi.nlm.nih.gov/11708692/',
      },
      {
        title: 'The training-injury prevention paradox',
        publication: 'Gabbett, Br J Sports Med, 2016',
        url: 'https://doi.org/10.1136/bjsports-2015-095788',
      },
    ],
  },
  {
    topic: 'fuel',
    citations: [
      {
        title: 'Carbohydrates for training and competition',
        publication: 'Burke et al., J Sports Sci, 2011',
        url: 'https://doi.org/10.1080/02640414.2011.585473',
      },
      {
        title: 'Nutrition and athletic performance',
        publication: 'Thomas et al., Med Sci Sports Exerc, 2016',
        url: 'https://doi.org/10.1249/MSS.0000000000000852',
      },
    ],
  },
] as const;
