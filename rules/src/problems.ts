/**
 * Every refusal, in English. The server words `message` from these, and the app's catalogue takes them in.
 * A code has one sentence, or one for each `reason`. None may quote a value, which may be a householder's text.
 */
export const PROBLEMS = {
  invalid: {
    required: '{{label}} must be filled in.',
    too_long: '{{label}} can hold up to {{limit}} characters.',
    too_many: '{{label}} can hold up to {{limit}} items.',
    unstorable: '{{label}} holds a character that cannot be stored.',
    unknown_field: '{{label}} is not a field that can be set.',
    email: '{{label}} must look like name@example.org.',
    uuid: '{{label}} must be a UUID.',
    day: '{{label}} must be a real date, written as YYYY-MM-DD.',
    wall_clock: '{{label}} must be a real date, written as YYYY-MM-DD or YYYY-MM-DDTHH:mm.',
    instant: '{{label}} must be a real time with a zone, such as 2027-01-31T09:00:00Z.',
    language: '{{label}} must be a language code, such as en or pt-BR.',
    time_zone: '{{label}} must be an IANA time zone, such as Europe/London.',
    pin: 'A pin needs both its latitude and its longitude.',
    code: 'The code has six digits.',
    join_code: 'A join code has eight letters and digits.',
    end_date: 'A permanent transfer has no end date.',
    server_url: 'The server’s address must look like visits.example.org.',
    op: 'A phone cannot {{op}} this kind of record.',
    range: 'A value is out of range.',
  },
  malformed: {
    request: 'The request is malformed.',
    encoding: 'The body must be encoded as UTF-8.',
    json: 'The body is not valid JSON.',
  },
  not_json: 'The body must be JSON, sent as application/json.',
  too_large: 'This request can hold up to {{megabytes}} MB.',
  too_deep: 'JSON can be nested up to {{limit}} levels deep.',
  too_many_items: 'JSON can hold up to {{limit}} lists and objects.',
  https_required: 'This server must be reached by its https:// address.',
  rate_limited: {
    requests_one: 'Too many requests. Try again in a minute.',
    requests_other: 'Too many requests. Try again in {{count}} minutes.',
    network_one: 'Too many codes for this network. Try again in a minute.',
    network_other: 'Too many codes for this network. Try again in {{count}} minutes.',
    email_one: 'Too many codes for this email address. Try again in a minute.',
    email_other: 'Too many codes for this email address. Try again in {{count}} minutes.',
  },
  conflict: 'Something else changed at the same moment. Try again.',
  unavailable: 'The server cannot reach its database. Try again shortly.',
  server_error: 'Something went wrong on the server.',

  not_signed_in: 'Sign in to continue.',
  wrong_code: {
    email: 'That is not the code in the latest email.',
    demo: 'In the demo, the code is {{code}}.',
  },
  code_expired: 'That code no longer works. Ask for a new one.',
  mail_failed: 'The email could not be sent. Check the address, or try again later.',

  not_found: {
    record: 'This record no longer exists, or is not shared with you.',
    address: 'There is nothing at this address.',
  },
  forbidden: {
    action: 'You are not allowed to do that.',
    change: 'You can read this record, but this change is not yours to make.',
    archive: 'Only its owner can archive or restore a return visit.',
    admin: "Only the group's admin can do this.",
    join_code: "Only the group's admin can renew its join code.",
    areas: "Only a group's overseers can change its areas.",
    transfer: 'Only its owner can transfer a return visit.',
    transfer_step: 'This step of the transfer is not yours to take.',
    find_partner: 'Only its owner or holder can find a partner for a return visit.',
    answer: 'Only the person who was invited can answer.',
  },
  limit_reached: {
    return_visits: 'You can keep up to {{limit, number}} return visits. Delete an old one first.',
    visits: 'A return visit can hold up to {{limit, number}} visits. Delete an old one first.',
    notes: 'A return visit can hold up to {{limit, number}} notes. Delete an old one first.',
    free_times: 'A week can hold up to {{limit, number}} free times. Remove one first.',
    transfers: 'You can propose up to {{limit, number}} transfers for one return visit.',
    invitations: 'You can send up to {{limit, number}} invitations for one return visit.',
  },
  in_the_future: 'A visit cannot be in the future. Check its date.',
  archived: 'This return visit is archived. Its owner must restore it first.',

  unknown_join_code: 'No group has this code. Check it with the admin.',
  already_in_group: {
    pending: 'You have already asked to join a group. Withdraw that request first.',
    active: 'You are already in a group. Leave it first.',
  },
  is_admin: 'The admin stays an overseer. To step down, leave and name a successor.',
  successor_needed: 'Choose a member to take over the group first.',
  not_a_member: {
    successor: 'Choose another active member of the group to take over.',
    partner: 'Choose another active member of your group as the partner.',
    recipient: 'Choose another active member of the group as the recipient.',
  },
  not_approved: {
    member: 'Approve this person first.',
    suggestion: 'The owner has not approved this suggestion yet.',
  },

  out_of_range: 'Choose an end date after today and at most {{limit}} days away.',
  transfer_open: {
    return_visit: 'This return visit has an open transfer. Cancel it or end the loan first.',
    account: 'Some of your return visits are being transferred. Finish those transfers, or agree to cancel them.',
  },
  transfer_over: {
    completed: 'This transfer has already been completed.',
    returned: 'This transfer has already been returned.',
    declined: 'This transfer has already been declined.',
    cancelled: 'This transfer has already been cancelled.',
  },
  loan_running: 'This loan has already begun. End the loan instead.',
  loan_not_running: 'This transfer is not a running loan. Cancel or decline it instead.',
  request_over: {
    accepted: 'This invitation has already been accepted.',
    declined: 'This invitation has already been declined.',
    cancelled: 'This invitation has already been cancelled.',
  },
} as const;
