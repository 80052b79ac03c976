import { useState } from 'react'

import Chip from '@/components/common/Chip'
import ChipRow from '@/components/common/ChipRow'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import OptionSheet from '@/components/forms/OptionSheet'
import ActivityRow from '@/components/members/ActivityRow'
import { ACTIVITY_SUBJECTS, type ActivitySubject } from '@/components/members/activitySubjects'
import { memberSource } from '@/components/members/memberSources'
import RecordFilterChip from '@/components/members/RecordFilterChip'
import { propertySource } from '@/components/properties/recordSources'
import { useAdapters } from '@/context/AdaptersContext'
import { usePermission } from '@/context/MembershipContext'
import { useActivity } from '@/hooks/api/members'
import { t } from '@/lang/i18n'
import type { MemberRow, Property } from '@/services/generated/api.schemas'
import { formatShortDate, toIsoDate } from '@/utils/dates'

const ActivityScreen = () => {
  const { DatePicker } = useAdapters()
  const canListMembers = usePermission('manage_members')
  const canListProperties = usePermission('view_properties')
  const [subject, setSubject] = useState<ActivitySubject>()
  const [member, setMember] = useState<MemberRow | null>(null)
  const [property, setProperty] = useState<Property | null>(null)
  const [endDate, setEndDate] = useState<string>()
  const [openPicker, setOpenPicker] = useState<'subject' | 'date' | null>(null)
  const query = useActivity({
    target_type: subject?.recordTypes,
    member: member?.id,
    property: property?.id,
    end_date: endDate,
  })

  const closePicker = () => setOpenPicker(null)
  const selectEndDate = (date: Date) => {
    closePicker()
    setEndDate(toIsoDate(date))
  }
  return (
    <Screen title={t('members.activity.title')}>
      <PagedList
        query={query}
        isFiltered={!!(subject || member || property || endDate)}
        getSection={({ created_at }) => ({ title: formatShortDate(created_at) })}
        emptyState={{
          icon: 'history',
          title: t('members.activity.title'),
          message: t('members.activity.empty'),
        }}
        renderRow={(entry) => <ActivityRow entry={entry} />}
        header={
          <ChipRow>
            <Chip
              icon={subject ? 'close' : 'chevron-down'}
              label={t(subject?.title ?? 'members.activity.subject')}
              isSelected={!!subject}
              onPress={() => (subject ? setSubject(undefined) : setOpenPicker('subject'))}
            />
            {canListMembers && (
              <RecordFilterChip
                label={t('members.member')}
                source={memberSource}
                value={member}
                onChange={setMember}
              />
            )}
            {canListProperties && (
              <RecordFilterChip
                label={t('members.activity.property')}
                source={propertySource}
                value={property}
                onChange={setProperty}
              />
            )}
            <Chip
              icon={endDate ? 'close' : 'chevron-down'}
              label={
                endDate
                  ? t('members.activity.until', { date: formatShortDate(endDate) })
                  : t('members.activity.date')
              }
              isSelected={!!endDate}
              onPress={() => (endDate ? setEndDate(undefined) : setOpenPicker('date'))}
            />
          </ChipRow>
        }
      />
      {openPicker === 'subject' && (
        <OptionSheet
          title={t('members.activity.subject')}
          options={ACTIVITY_SUBJECTS.map(({ title }) => ({ value: title, label: t(title) }))}
          value={null}
          onSelect={(value) => setSubject(ACTIVITY_SUBJECTS.find(({ title }) => title === value))}
          onClose={closePicker}
        />
      )}
      {openPicker === 'date' && (
        <DatePicker
          title={t('members.activity.date')}
          mode="date"
          initialValue={new Date()}
          onSelect={selectEndDate}
          onClose={closePicker}
        />
      )}
    </Screen>
  )
}

export default ActivityScreen
