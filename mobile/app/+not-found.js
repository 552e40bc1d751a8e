export { NotFoundScreen as default } from '@/src/components/frame/deadEnds'
