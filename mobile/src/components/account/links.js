import { router } from 'expo-router'

export const openSignIn = () => router.push('/account/sign-in')
export const openSignUp = () => router.push('/account/sign-up')
