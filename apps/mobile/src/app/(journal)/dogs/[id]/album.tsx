export { AlbumScreen as default } from '@/features/dogs/album-screen';
