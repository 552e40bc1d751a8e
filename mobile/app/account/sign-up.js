export { SignUpScreen as default } from '@/src/components/frame/laterParts'
