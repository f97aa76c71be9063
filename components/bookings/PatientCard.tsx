import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { CollectedField } from '@/components/desk/CollectedField';
import {
  NO_AUTOFILL,
  PatientFields,
  WardFields,
  WhichMobile,
} from '@/components/desk/DetailFields';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { useReturningPatients } from '@/hooks/bookings/useSuggestions';
import { useLargeText } from '@/hooks/useLargeText';
import { EMPTY_BOOKING, type BookingDraft } from '@/lib/bookings/form';
import type { ReturningPatient } from '@/lib/bookings/returning';
import { collectedJustNow } from '@/lib/desk/registration-form';
import { ageAndSex } from '@/lib/samples/patient';

/** A family fits. A centre that gives its own number for everyone would fill the screen. */
const MOST_OFFERED = 8;
const REMEMBERED = ['patientName', 'patientAge', 'patientSex', 'hospitalNumber'] as const;

const labelOf = ({ details }: ReturningPatient) =>
  [details.patientName, ageAndSex(details)].filter(Boolean).join(', ');

function DoctorAndTime() {
  const { setValue } = useFormContext<BookingDraft>();
  const isNow = useWatch<BookingDraft>({ name: 'collectedAt' }) === null;
  const beside = !useLargeText() && isNow;
  return (
    <View className={beside ? 'flex-row gap-2' : 'gap-3'}>
      <TextField
        name="referringDoctor"
        label="Doctor"
        placeholder="Optional"
        autoCapitalize="words"
        returnKeyType="done"
        className={beside ? 'flex-[3]' : ''}
        {...NO_AUTOFILL}
      />
      {isNow ? (
        <PickerField
          label="Collected"
          placeholder="Now"
          value="Now"
          className={beside ? 'flex-[2]' : ''}
          onPress={() => setValue('collectedAt', collectedJustNow(), { shouldDirty: true })}
        />
      ) : (
        <CollectedField />
      )}
    </View>
  );
}

interface Props {
  chosen: ReturningPatient | null;
  onChoose(patient: ReturningPatient | null): void;
  hasWards: boolean;
}

/** Who the patient is. The mobile comes first, since it may answer the rest. */
export function PatientCard({ chosen, onChoose, hasWards }: Props) {
  const { setValue, formState } = useFormContext<BookingDraft>();
  const { defaultValues, isSubmitted } = formState;
  const mobile = useWatch<BookingDraft, 'patientMobile'>({ name: 'patientMobile' });
  const known = useReturningPatients(mobile ?? '').slice(0, MOST_OFFERED);
  const [correcting, setCorrecting] = useState(false);
  // The pill stands for the fields only while it is on screen and says all that they would.
  const offered = known.find(({ details }) => isEqual(details, chosen?.details));
  const folded = Boolean(offered?.details.patientAge && offered.details.patientSex) && !correcting;

  // A redraw or a change opens with its patient filled in, who is then not "New".
  const typed = useWatch<BookingDraft, typeof REMEMBERED>({ name: REMEMBERED });
  const marked =
    offered ??
    known.find(({ details }) =>
      REMEMBERED.every((name, place) => (details[name] ?? '') === (typed[place] ?? ''))
    );

  function choose(patient: ReturningPatient | null) {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    for (const name of REMEMBERED) {
      setValue(name, patient?.details[name] ?? EMPTY_BOOKING[name], options);
    }
    if (patient) Keyboard.dismiss();
    setCorrecting(false);
    onChoose(patient);
  }

  return (
    <Card>
      <TextField
        name="patientMobile"
        next={folded ? undefined : 'patientName'}
        label="Mobile"
        placeholder={useLargeText() ? 'Optional' : 'Optional. It finds earlier patients.'}
        inputMode="tel"
        autoFocus={!defaultValues?.patientMobile && !defaultValues?.patientName}
        {...NO_AUTOFILL}
      />
      <WhichMobile />
      {known.length > 0 && (
        <View className="-my-1.5 flex-row items-start">
          <View
            role="radiogroup"
            aria-label="Patient"
            className="flex-1 flex-row flex-wrap gap-x-1.5"
          >
            {known.map((patient, place) => (
              <Pill
                key={`${place} ${labelOf(patient)}`}
                role="radio"
                label={labelOf(patient)}
                chosen={patient === marked}
                onPress={() => choose(patient)}
              />
            ))}
            <Pill
              role="radio"
              label="New"
              chosen={!marked}
              onPress={() => (chosen ?? marked) && choose(null)}
            />
          </View>
          {folded && (
            <IconButton
              icon="create-outline"
              label="Correct the name, age or sex"
              variant="bare"
              onPress={() => setCorrecting(true)}
            />
          )}
        </View>
      )}
      {!folded && <PatientFields dense />}
      <DoctorAndTime />
      {hasWards && <WardFields dense />}
    </Card>
  );
}
