// The one way to run a form: check it, submit it once, and show a failure beside its cause.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef } from 'react';
import {
  useForm,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormProps,
} from 'react-hook-form';
import { toFailure } from '@/failures/Failure';
import { describeFailure } from '@/messages/describeFailure';

type Schema<Output> = Parameters<typeof standardSchemaResolver<FieldValues, unknown, Output>>[0];

interface Options<Values extends FieldValues, Output> extends Omit<
  UseFormProps<Values, unknown, Output>,
  'resolver'
> {
  /** From `core/`. A form whose mutation applies the rules on the device needs none. */
  schema?: Schema<Output>;
  /** Whatever it throws is shown: at the failure's field if the form has it, else as `error`. */
  onSubmit(values: Output): Promise<unknown>;
}

export function useAppForm<Values extends FieldValues, Output = Values>({
  schema,
  onSubmit,
  ...options
}: Options<Values, Output>) {
  const resolver = schema && (standardSchemaResolver(schema) as Resolver<Values, unknown, Output>);
  const form = useForm<Values, unknown, Output>({ ...options, resolver });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  // A second tap can come before the button is drawn as busy.
  const running = useRef(false);

  function show(thrown: unknown): void {
    const { field = '' } = toFailure(thrown);
    const name = field in form.getValues() ? (field as Path<Values>) : 'root';
    form.setError(name, { message: describeFailure(thrown) });
  }

  async function submit(): Promise<void> {
    if (running.current) return;
    running.current = true;
    await form.handleSubmit((values) => onSubmit(values).catch(show))();
    running.current = false;
  }

  return {
    ...form,
    submit,
    busy: isSubmitting,
    done: isSubmitSuccessful,
    unsaved: isDirty,
    error: errors.root?.message,
  };
}
