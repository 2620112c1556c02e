export { NewDogScreen as default } from '@/features/dogs/dog-editor';
