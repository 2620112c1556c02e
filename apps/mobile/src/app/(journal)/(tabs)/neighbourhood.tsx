export { NeighbourhoodTab as default } from '@/features/neighbours/neighbourhood-tab';
