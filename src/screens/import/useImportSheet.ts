import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'
import { useAppStores } from '@/features/appStoresContext'

/** Opens the Import sheet over any screen when files arrive, picked or shared. */
export function useImportSheet(): void {
  const navigation = useNavigation()
  const hasItems = useStore(
    useAppStores().importer.store,
    ({ items }) => items.length > 0
  )
  useEffect(() => {
    if (!hasItems) return
    // An open keyboard would cover the sheet.
    Keyboard.dismiss()
    navigation.navigate('Import')
  }, [hasItems, navigation])
}
