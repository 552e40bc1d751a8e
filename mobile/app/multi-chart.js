export { MultiChartScreen as default } from '@/src/components/frame/laterParts'
