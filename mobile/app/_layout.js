export { AppRoot as default } from '@/src/components/frame/AppRoot'
