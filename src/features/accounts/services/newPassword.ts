import {z} from 'zod';
import {passwordProblem} from '@vereda/domain/accounts/secrets';

export interface NewPassword {
  email: string;
  password: string;
  repeated: string;
}

export const problemWith = ({password, email}: NewPassword) =>
  passwordProblem(password, email.toLowerCase());

export const newPasswordSchema = (typed: NewPassword) =>
  z.object({
    password: z.string().refine(() => !problemWith(typed)),
    repeated: z.literal(typed.password),
  });
