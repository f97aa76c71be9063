import { PickerField } from '@/components/form/PickerField';
import { grouped } from '@/components/lists/GroupedList';
import { List } from '@/components/lists/List';
import { SearchSheet } from '@/components/people/SearchSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/States';
import { useNow } from '@/hooks/useNow';
import { usePickerField } from '@/hooks/usePickerField';
import { clockAt } from '@/lib/laboratory/time-zone';
import { formatTimeOfDay } from '@/lib/laboratory/week';
import { findZones, zoneLabel } from '@/lib/laboratory/zone-choices';
import { dotted } from '@/lib/text';

export function TimeZoneField() {
  const { value, open, picker, close, pick } = usePickerField<string>('timeZone');
  const now = useNow();
  const timeIn = (zone: string) => formatTimeOfDay(clockAt(now, zone).minutes);

  const renderZone = ({ id: zone }: { id: string }) => (
    <ListRow
      title={zoneLabel(zone)}
      detail={dotted(zone === value && 'Chosen', `${timeIn(zone)} now`)}
      end={<Icon name={zone === value ? 'radio-button-on' : 'radio-button-off'} />}
      onPress={() => pick(zone)}
    />
  );

  return (
    <>
      <PickerField
        {...picker}
        label="Time zone"
        placeholder="Choose a time zone"
        value={zoneLabel(value)}
        hint={`It is ${timeIn(value)} there. Hours, run days, cut-offs and new samples’ days go by this clock.`}
      />
      {open && (
        <SearchSheet title="Time zone" searchBy="Country or zone" onPhone onClose={close}>
          {typed => (
            <List
              subject={typed}
              {...grouped(
                findZones(typed, value).map(id => ({ id })),
                renderZone
              )}
              ListEmptyComponent={
                <EmptyState
                  icon="globe-outline"
                  title="Not in this list"
                  message="Type the zone’s full name, such as Europe/Paris."
                />
              }
            />
          )}
        </SearchSheet>
      )}
    </>
  );
}
