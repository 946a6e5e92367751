import { ArticleLayout } from '../../components/ui/ArticleLayout.js';

const SECTIONS = [
  {
    title: 'Streets and addresses',
    text: '© OpenStreetMap contributors, under the Open Database License (openstreetmap.org/copyright).',
  },
  { title: 'Towns and regions', text: 'GeoNames (geonames.org), under Creative Commons Attribution 4.0.' },
  { title: 'World map', text: 'Natural Earth, in the public domain.' },
  {
    title: 'Time zones',
    text: 'Timezone Boundary Builder, from OpenStreetMap data, under the Open Database License.',
  },
  {
    title: 'Typefaces and icons',
    text: 'Geist and Geist Mono, under the SIL Open Font License. Ionicons, under the MIT License.',
  },
];

export function CreditsScreen() {
  return <ArticleLayout title="Data and credits" sections={SECTIONS} />;
}
