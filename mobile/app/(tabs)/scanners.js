export { ScannersScreen as default } from '@/src/components/scanners/ScannersScreen'
