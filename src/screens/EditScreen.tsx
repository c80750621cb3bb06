import { useRef, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormNotice } from '../components/edit/FormNotice';
import { FORM_SECTIONS, type FormSectionId } from '../components/edit/formSections';
import { SaveControls } from '../components/edit/SaveControls';
import { Card } from '../components/ui/Card';
import { FormBody, type FormScrollView } from '../components/ui/FormBody';
import { StackScreen } from '../components/ui/Screen';
import type { PropertyFormValues } from '../domain/propertyForm/formValues';
import { usePropertyForm } from '../hooks/usePropertyForm';
import type { ScreenProps } from '../types/navigation.types';

export function EditScreen({ route: { params } }: ScreenProps<'Edit'>): ReactElement {
  const { t } = useTranslation();
  const form = usePropertyForm(params);
  const scrollRef = useRef<FormScrollView>(null);
  const sectionOffsetsRef = useRef(new Map<FormSectionId, number>());
  const existingParams = params.mode === 'existing' ? params : null;

  function scrollToSection(sectionId: FormSectionId): void {
    scrollRef.current?.scrollTo({ y: sectionOffsetsRef.current.get(sectionId) ?? 0, animated: false });
  }

  function recordSectionOffset(sectionId: FormSectionId, offset: number): void {
    const isFirstLayout = !sectionOffsetsRef.current.has(sectionId);
    sectionOffsetsRef.current.set(sectionId, offset);
    if (isFirstLayout && sectionId === existingParams?.initialSection) scrollToSection(sectionId);
  }

  /** `FormBody` then keeps the focused field above the keyboard. */
  function scrollToFirstError(errors: FieldErrors<PropertyFormValues>): void {
    for (const { id, fieldNames } of FORM_SECTIONS) {
      const invalidField = fieldNames.find((name) => name in errors);
      if (invalidField === undefined) continue;
      scrollToSection(id);
      form.setFocus(invalidField);
      return;
    }
  }

  return (
    <FormProvider {...form}>
      <StackScreen title={t(existingParams ? 'edit.existingTitle' : 'edit.newTitle')}>
        <FormBody
          scrollRef={scrollRef}
          actions={
            <SaveControls existingId={existingParams?.propertyId ?? null} onInvalid={scrollToFirstError} />
          }
        >
          <FormNotice params={params} />
          {FORM_SECTIONS.map(({ id, Fields }) => (
            <View key={id} onLayout={({ nativeEvent }) => recordSectionOffset(id, nativeEvent.layout.y)}>
              <Card title={t(`edit.sections.${id}`)} className="gap-3.5">
                <Fields />
              </Card>
            </View>
          ))}
        </FormBody>
      </StackScreen>
    </FormProvider>
  );
}
