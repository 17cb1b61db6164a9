import { inBackground } from '@/lib/failure'
import { useStore } from '@/lib/useStore'
import { SwitchRow } from '@/ui/SwitchRow'
import { AddressField } from './AddressField'
import { catalogueAddress, markerAddress, networkSettings } from './network'

export function LookupSettings() {
  const settings = useStore(networkSettings)
  return (
    <SwitchRow
      icon="public"
      title="Network lookups"
      help="Sends a fingerprint of the audio and the EPUB’s identifier to the marker service, and your searches to the book catalogue. Nothing is uploaded."
      value={settings.lookups}
      onChange={(lookups) => inBackground(networkSettings.update({ lookups }))}
    >
      {settings.lookups && (
        <>
          <AddressField
            label="Marker service address"
            placeholder={markerAddress() || 'None: markers are not looked up'}
            value={settings.markerAddress}
            onSave={(markerAddress) => networkSettings.update({ markerAddress })}
          />
          <AddressField
            label="Book catalogue address"
            placeholder={catalogueAddress()}
            value={settings.catalogueAddress}
            onSave={(catalogueAddress) => networkSettings.update({ catalogueAddress })}
          />
        </>
      )}
    </SwitchRow>
  )
}
