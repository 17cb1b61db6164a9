import { Redirect } from 'expo-router'
import { routes } from '@/lib/routes'

export const NotFoundScreen = () => <Redirect href={routes.library} />
