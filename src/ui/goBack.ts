import { router } from 'expo-router'
import { routes } from '@/lib/routes'

/** Back, or to the library when the screen was opened by its address. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace(routes.library))
