export { FullScreenChart as default } from '@/src/components/stockChart/FullScreenChart'
