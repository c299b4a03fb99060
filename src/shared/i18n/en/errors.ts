export const errors = {
  unreachable: 'This needs a connection. Try again when you have signal.',
  timeout:
    'The server took too long to answer. Try again where the signal is better.',
  bad_reply:
    'This network is not letting Vereda through. It may need a sign-in or more data credit.',
  insecure_address:
    'This app was built with a server address that is not secure. Tell your administrator.',
  storage_full:
    'Not saved: this phone’s storage is full. Free some space and try again.',
  keychain_failed:
    'The phone’s secure storage did not answer. Restart the phone and try again.',
  newer_vault:
    'Your work was saved by a newer version of Vereda. Update the app to open it.',
  file_lost:
    'A photo or signature is no longer on this phone. Open the application to take it again.',
  wrong_secret: 'That is not right. Try again.',
  unexpected:
    'Something went wrong. Try again, and tell your administrator if it keeps happening.',
  invalid_request:
    'The server could not accept these details. Check them and try again.',
  https_required:
    'The connection to the server is not secure. Tell your administrator.',
  invalid_code: 'That code is wrong or has expired.',
  unauthenticated: 'Your sign-in had ended. Try again.',
  wrong_credentials: 'The email or password is wrong.',
  forbidden: 'Your role or team does not allow this.',
  wrong_password: 'The current password is wrong.',
  user_deactivated:
    'This account has been deactivated. Talk to your administrator.',
  not_found: 'This no longer exists on the server.',
  already_submitted: 'This application has already been submitted.',
  superseded: 'Someone made a later change.',
  edit_conflict: 'Someone else has changed this since you opened it.',
  wrong_state: 'Its status has changed, so this is no longer possible.',
  already_replaced: 'Another application has already taken its place.',
  email_taken: 'Another account uses this email.',
  last_admin:
    'The last administrator cannot be removed. Add another one first.',
  core_still_answers:
    'Not saved: the old core may hold an undecided application. Retry any failures and wait for its decision, or add a second connection.',
  in_use: 'This is still in use, so it cannot be removed.',
  open_visits:
    'Open visits would be left with no supervisor. Have them reassigned or closed first.',
  too_many_webhooks:
    'You have reached the webhook limit. Delete one to add another.',
  erased: 'This person’s data has been erased.',
  reassigned: 'This visit now belongs to another agent.',
  too_large: 'This is too large to send.',
  unsupported_type: 'This file is not a picture. Take it again.',
  invalid_answers:
    'Some answers break the form’s rules. Copy it to a new draft to correct them.',
  invalid_template: 'The form cannot be published as it is.',
  attachment_damaged: 'A file was damaged on the way and will be sent again.',
  weak_password: 'That password is too easy to guess.',
  address_not_allowed: 'The server may not call this address.',
  missing_parent: 'The server is still waiting for its applicant or its form.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  internal: 'The server had a problem. Try again in a moment.',
  mail_failed:
    'The email could not be sent. Ask whoever runs the server to check its mail settings.',
  unavailable: 'The server is not available. Try again in a moment.',
} as const;
