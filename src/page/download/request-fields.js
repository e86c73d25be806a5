import { t } from '../../locale/index.js'

export const NO_REQUEST_DETAILS = { username: '', password: '', referer: '', userAgent: '', cookies: '', headers: '' }

export const signInFields = () => [
    { name: 'username', label: t('request.username'), autoComplete: 'off' },
    { name: 'password', label: t('request.password'), secureTextEntry: true, autoComplete: 'off' },
]

export const requestFields = () => [
    ...signInFields(),
    { name: 'referer', label: t('request.referer'), inputMode: 'url' },
    { name: 'userAgent', label: t('request.userAgent') },
    { name: 'cookies', label: t('request.cookies'), placeholder: 'name=value; other=value' },
    { name: 'headers', label: t('request.headers'), placeholder: 'Name: value', lines: 3 },
]

export const hashQuestion = (expectedHash) => ({
    title: t('hash.expected'),
    initial: { expectedHash: expectedHash ?? '' },
    fields: [{ name: 'expectedHash', label: t('hash.value'), hint: t('hash.hint'), lines: 3, autoFocus: true }],
})
