import { useState } from 'react'
import { fontLicences } from '@/reader/display/fontLicences'
import { Group } from '@/ui/Group'
import { Icon } from '@/ui/Icon'
import { Row } from '@/ui/Row'
import { Screen } from '@/ui/Screen'
import { Text } from '@/ui/Text'

export function LicencesScreen() {
  return (
    <Screen title="Licences">
      <Text color="secondary" selectable>
        Margent is free software under version 3 of the GNU General Public License. You may share it
        and change it on those terms. It comes with no warranty. The licence is in the source code,
        and at gnu.org/licenses/gpl-3.0.
      </Text>
      <Group title="Fonts">
        {fontLicences.map((font) => (
          <Licence key={font.name} {...font} />
        ))}
      </Group>
      <Group title="Icons">
        <Row title="Material Icons" help="By Google, under the Apache License, Version 2.0." />
      </Group>
    </Screen>
  )
}

function Licence({ name, text }: { name: string; text: string }) {
  const [open, setOpen] = useState(false)
  return (
    <Row
      title={name}
      aria-expanded={open}
      trailing={<Icon name={open ? 'expand-less' : 'expand-more'} color="hint" />}
      onPress={() => setOpen(!open)}
    >
      {open && (
        <Text variant="detail" color="secondary">
          {text.replace(/(\S) *\r?\n(?=\S)/g, '$1 ')}
        </Text>
      )}
    </Row>
  )
}
