export { SignInScreen as default } from '@/src/components/frame/laterParts'
