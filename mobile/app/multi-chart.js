export { MultiChartScreen as default } from '@/src/components/multiChart/MultiChartScreen'
