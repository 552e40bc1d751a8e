export { SignInScreen as default } from '@/src/components/account/CredentialsScreen'
