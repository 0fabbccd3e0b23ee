import {
  MAX_ATTACHMENTS,
  type ServiceType,
} from '@mining-permits/contract/eservices';
import type { ServiceForms } from '@mining-permits/contract/schemas/serviceForms';
import type { ReactElement, ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components';
import { PhotosField } from '../../../components/form/PhotosField';
import { useSendFiling } from '../../../hooks/api/useFilings';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../navigation/params';
import type { services } from '../../../i18n/services';
import { checked } from '../../../services/formChecks/checked';

type Values<Typed> = Typed & { attachments: string[] };

/** The props that name and label one of the form's fields. */
type Bind<Typed> = (name: keyof Typed & keyof typeof services.fields) => {
  control: Control<Values<Typed>>;
  name: Path<Values<Typed>>;
  label: string;
};

interface ApplicationFormProps<Type extends ServiceType, Typed> {
  serviceType: Type;
  defaults: Typed;
  /** From what was typed to the fields of the service's schema. */
  read: (typed: Typed) => ServiceForms[Type];
  children: (field: Bind<Typed>) => ReactNode;
}

/** One service's fields, with the attachments, draft and checks that all have. */
export function ApplicationForm<
  Type extends ServiceType,
  Typed extends object,
>({
  serviceType,
  defaults,
  read,
  children,
}: ApplicationFormProps<Type, Typed>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const type: ServiceType = serviceType;
  const send = useSendFiling('applications', type);
  const form = useAppForm<Values<Typed>>({
    defaults: { ...defaults, attachments: [] },
    draft: type,
  });
  const field = (name: keyof typeof services.fields) => ({
    control: form.control,
    name: name as Path<Values<Typed>>,
    label: t(`services.fields.${name}`),
  });
  const onPress = form.submit(async values => {
    const { id } = await send.mutateAsync({
      serviceType,
      fields: checked(serviceType, read(values)),
      attachments: values.attachments,
    });
    navigation.replace('ApplicationDetail', { id });
  });
  return (
    <FormScreen
      title={t(`services.names.${type}`)}
      form={form}
      submit={{ label: t('services.submit'), onPress }}
    >
      {children(field)}
      <PhotosField
        {...field('attachments')}
        max={MAX_ATTACHMENTS}
        pdf
        optional
      />
    </FormScreen>
  );
}
