import { useState } from "react";

import {
  blankSignInForm,
  signIn,
  type SignInErrors,
  type SignInForm,
} from "@/lib/actions/sign-in";

interface SignIn {
  form: SignInForm;
  errors: SignInErrors;
  /** Set while signing in; `total` is 0 until the metadata download starts. */
  progress: { done: number; total: number } | null;
  change(field: keyof SignInForm): (text: string) => void;
  submit(): Promise<void>;
}

export function useSignIn(): SignIn {
  const [form, setForm] = useState(blankSignInForm);
  const [errors, setErrors] = useState<SignInErrors>({});
  const [progress, setProgress] = useState<SignIn["progress"]>(null);
  return {
    form,
    errors,
    progress,
    change: (field) => (text) =>
      setForm((known) => ({ ...known, [field]: text })),
    async submit() {
      if (progress) return;
      setErrors({});
      setProgress({ done: 0, total: 0 });
      setErrors(
        await signIn(form, (done, total) =>
          setProgress((busy) => busy && { done, total }),
        ),
      );
      setProgress(null);
    },
  };
}
