export { SectorsScreen as default } from '@/src/components/sectors/SectorsScreen'
