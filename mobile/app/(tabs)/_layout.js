export { TabBar as default } from '@/src/components/frame/TabBar'
