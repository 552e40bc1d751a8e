export { SignUpScreen as default } from '@/src/components/account/CredentialsScreen'
