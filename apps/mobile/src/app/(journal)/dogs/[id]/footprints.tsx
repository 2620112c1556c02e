export { FootprintsScreen as default } from '@/features/footprints/footprints-screen';
