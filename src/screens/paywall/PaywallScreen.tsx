import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import { Typography } from '@/components/Typography'
import { useAnnouncement } from '@/components/useAnnouncement'
import { WaveformArtwork } from '@/components/WaveformArtwork'
import { FREE_RECORDING_LIMIT } from '@/features/premium/entitlement'
import { useIsPremium } from '@/features/premium/useEntitlement'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import type { PaywallReason } from '@/navigation/usePaywall'
import { brandColors, radius, spacing, useLayoutClass } from '@/theme'
import { PaywallFrame } from './PaywallFrame'
import { PremiumBenefits } from './PremiumBenefits'
import { PurchaseActions } from './PurchaseActions'
import { useProduct } from './useProduct'
import { useStoreRequest } from './useStoreRequest'

export function PaywallScreen({
  route,
}: StaticScreenProps<{ reason: PaywallReason }>): ReactElement {
  const { t } = useTranslation('paywall')
  const { isWide, isShort, isLandscapePhone, hasLargeText } = useLayoutClass()
  const { height } = useWindowDimensions()
  const closeScreen = useCloseScreen()
  const isPremium = useIsPremium()
  // Held here, so that a resize that changes the frame keeps a running request.
  const productQuery = useProduct()
  const request = useStoreRequest()
  const title = t(isPremium ? 'purchased.title' : 'title')
  useAnnouncement(isPremium ? title : null)

  const artwork = (
    <View
      style={[
        styles.artwork,
        isLandscapePhone
          ? styles.landscapeArtwork
          : { height: height / 5, maxHeight: 172 },
      ]}
    >
      <WaveformArtwork
        width={isLandscapePhone ? 190 : 260}
        voiceColor={brandColors.onFill}
        noiseColor={brandColors.onFillFaint}
      />
    </View>
  )
  const pitch = (
    <>
      <View style={styles.text}>
        <Typography variant={isShort ? 'title' : 'display'} role="heading">
          {title}
        </Typography>
        <Typography isMuted>
          {isPremium
            ? t('purchased.message')
            : t(`reason.${route.params.reason}`, {
                limit: FREE_RECORDING_LIMIT,
              })}
        </Typography>
      </View>
      <PremiumBenefits isOwned={isPremium} />
    </>
  )
  const actions = isPremium ? (
    <Button label={t('purchased.continue')} onPress={closeScreen} />
  ) : (
    <PurchaseActions productQuery={productQuery} request={request} />
  )

  return (
    <PaywallFrame label={t('title')}>
      {isLandscapePhone ? (
        <View style={styles.columns}>
          <ScrollView
            style={styles.column}
            contentContainerStyle={styles.content}
          >
            {pitch}
          </ScrollView>
          <ScrollView
            style={styles.column}
            contentContainerStyle={[styles.actions, styles.actionColumn]}
          >
            {artwork}
            {actions}
          </ScrollView>
        </View>
      ) : (
        <>
          <ScrollView
            style={isWide && styles.fitted}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {!isShort && !hasLargeText && artwork}
            {pitch}
            {hasLargeText && (
              <View style={styles.inlineActions}>{actions}</View>
            )}
          </ScrollView>
          {!hasLargeText && <View style={styles.actions}>{actions}</View>}
        </>
      )}
    </PaywallFrame>
  )
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.lg,
    gap: spacing.xxl,
  },
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet - 4,
    backgroundColor: brandColors.fill,
  },
  landscapeArtwork: {
    flexGrow: 1,
    minHeight: 88,
    marginBottom: spacing.sm,
  },
  fitted: { flexGrow: 0 },
  text: { gap: spacing.xs },
  actions: {
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    gap: spacing.sm,
  },
  inlineActions: { gap: spacing.sm },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  actionColumn: { flexGrow: 1, paddingTop: 0 },
})
