export { FullScreenChart as default } from '@/src/components/frame/laterParts'
