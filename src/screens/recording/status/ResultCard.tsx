import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { Icon, type IconName } from '@/components/Icon'
import { Typography } from '@/components/Typography'
import { spacing, useTheme, type Tone } from '@/theme'

interface ResultCardProps {
  icon: IconName
  tone: Tone
  title: string
  message: ReactNode
  /** The card's buttons. */
  children?: ReactNode
}

export function ResultCard({
  icon,
  tone,
  title,
  message,
  children,
}: ResultCardProps): ReactElement {
  const theme = useTheme()
  return (
    <Card>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Icon name={icon} color={theme.status[tone].text} />
          <Typography variant="heading" role="heading" style={styles.title}>
            {title}
          </Typography>
        </View>
        {message}
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
})
