/** Publishers and titles are citations, and stay in the language of the page that they open. */
export type Source = { publisher: string; title: string; url: string };

const publishedBy = (publisher: string) => (title: string, url: string) => ({ publisher, title, url });
const who = publishedBy('World Health Organization');
const cdc = publishedBy('US Centers for Disease Control and Prevention');
const ecdc = publishedBy('European Centre for Disease Prevention and Control');
const alameda = publishedBy('Alameda County Mosquito Abatement District');
const virginia = publishedBy('Virginia Mosquito Control Association');
const texas = publishedBy('Texas A&M University');

export const SOURCES = {
  dengue: who('Dengue and severe dengue', 'https://www.who.int/news-room/fact-sheets/detail/dengue-and-severe-dengue'),
  malaria: who('Malaria', 'https://afro.who.int/fr/node/5754'),
  cchf: who('Crimean-Congo haemorrhagic fever', 'https://afro.who.int/fr/node/528'),
  aedesLife: cdc('Life cycle of Aedes mosquitoes', 'https://cdc.gov/mosquitoes/about/life-cycle-of-aedes-mosquitoes.html'),
  culexLife: cdc('Life cycle of Culex mosquitoes', 'https://www.cdc.gov/mosquitoes/about/life-cycles/culex.html'),
  anophelesLife: cdc('Life cycle of Anopheles mosquitoes', 'https://www.cdc.gov/mosquitoes/about/life-cycles/anopheles.html'),
  homeControl: cdc('Mosquito control at home', 'https://cdc.gov/mosquitoes/mosquito-control/mosquito-control-at-home.html'),
  tickPrevention: cdc('Preventing tick bites', 'https://www.cdc.gov/ticks/prevention/index.html'),
  tickRanges: cdc('Where ticks live', 'https://www.cdc.gov/ticks/about/where-ticks-live.html'),
  tbe: cdc('Tick-borne encephalitis', 'https://www.cdc.gov/tick-borne-encephalitis/symptoms-diagnosis-treatment/index.html'),
  cchfPhases: cdc('Clinical phases of Crimean-Congo hemorrhagic fever', 'https://pmc.ncbi.nlm.nih.gov/articles/PMC11060446/table/T1'),
  albopictus: ecdc('Aedes albopictus factsheet', 'https://ecdc.europa.eu/en/disease-vectors/facts/mosquito-factsheets/aedes-albopictus'),
  marginatum: ecdc('Hyalomma marginatum factsheet', 'https://ecdc.europa.eu/en/disease-vectors/facts/tick-factsheets/hyalomma-marginatum'),
  ricinus: ecdc('Ixodes ricinus factsheet', 'https://www.ecdc.europa.eu/en/disease-vectors/facts/tick-factsheets/ixodes-ricinus'),
  lyme: publishedBy('UK National Health Service')('Lyme disease', 'https://www.nhs.uk/conditions/lyme-disease/'),
  lymeCauses: publishedBy('Public Health Agency of Canada')(
    'Causes of Lyme disease',
    'https://www.canada.ca/en/public-health/services/diseases/lyme-disease/causes-lyme-disease.html',
  ),
  westNile: publishedBy('National Environmental Health Association')('West Nile virus', 'https://www.neha.org/disease/west-nile-virus'),
  culexMarks: alameda('Culex mosquitoes', 'https://www.mosquitoes.org/culex-mosquitoes'),
  anophelesMarks: alameda('Anopheles mosquitoes', 'https://www.mosquitoes.org/anopheles-mosquitoes'),
  aedesMarks: virginia('Aedes albopictus', 'https://mosquito-va.org/?page_id=421'),
  houseMosquito: virginia('Northern house mosquito', 'https://mosquito-va.org/?page_id=461'),
  hyalommaMarks: publishedBy('University of Bristol')(
    'Tick ID: Hyalomma marginatum',
    'http://bristoltickid.blogs.ilrt.org/key-to-genera/hyalomma/hyalomma-marginatum/',
  ),
  ornateDogTick: publishedBy('ZOWIAC project')('Dermacentor reticulatus', 'https://zowiac.eu/en/parasite/dermacentor-reticulatus'),
  loneStarTick: texas('Lone star tick', 'https://tickapp.tamu.edu/ticks/lonestartick.html'),
  blackleggedTick: texas('Blacklegged tick', 'http://tickapp.tamu.edu/ticks/blacklegtick.html'),
  brownDogTick: publishedBy('University of Florida')('Brown dog tick', 'https://edis.ifas.ufl.edu/publication/IN378'),
} satisfies Record<string, Source>;
