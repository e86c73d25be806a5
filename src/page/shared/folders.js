import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSnapshot } from 'valtio'
import { Notice } from '../../comp/notice.js'
import { SelectRow } from '../../comp/select-row.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { isOwnRef } from '../../file/ref.js'
import { formatFolder } from '../../locale/format.js'
import { APP_FOLDER } from '../../storage/places.js'
import { useCore } from './use-core.js'

/** The picked directories that are reachable now, most recent first, then the app's own. */
export function useReachableDirectories() {
    const { storage } = useCore()
    const { places } = useSnapshot(storage.saved)
    const { unreachableRefs } = useSnapshot(storage.state)
    useEffect(() => void storage.refresh(), [storage])
    return [...places.filter(({ ref }) => !unreachableRefs.includes(ref)).map((place) => ({ ...place })), APP_FOLDER]
}

/** Gives the function that describes a choice of folder, for a row or a sheet. */
export function useFolderChoice() {
    const { t } = useTranslation()
    const { storage } = useCore()
    const places = useReachableDirectories()
    const describeOwn = () => (storage.canPickFolders ? t('storage.appFolderHidden') : t('storage.appFolderInFiles'))
    return ({ label = t('storage.folder'), value, onChange }) => ({
        icon: 'folder-outline',
        label,
        value: places.find(({ ref }) => ref === value?.ref),
        placeholder: value && formatFolder(value),
        options: places.map((place) => ({
            value: place,
            title: formatFolder(place),
            detail: isOwnRef(place.ref) ? describeOwn() : t(`storage.${place.volume}`),
            icon: place.volume === 'sd' ? 'micro-sd' : 'folder-outline',
        })),
        extra: storage.canPickFolders && {
            title: t('storage.pick'),
            icon: 'folder-plus-outline',
            tone: 'accent',
            onPress: storage.pickFolder,
        },
        onChange,
    })
}

export function FolderRow(props) {
    return <SelectRow {...useFolderChoice()(props)} />
}

/** Gives the function that settles a new download's folder. The first time, it offers one that file managers can see. */
export function useFolderOffer() {
    const { t } = useTranslation()
    const { storage } = useCore()
    const dialogs = useDialogs()
    return async (folder) => {
        if (!storage.shouldOfferFolder()) {
            return folder
        }
        if (!isOwnRef(folder.ref)) {
            return storage.settleDefaultFolder(folder)
        }
        const question = {
            title: t('storage.offerTitle'),
            text: t('storage.offerText'),
            cancelTitle: t('storage.useAppFolder'),
            submitTitle: t('storage.choose'),
        }
        return storage.settleDefaultFolder((await dialogs.ask(question)) && (await storage.pickFolder()))
    }
}

export function AccessBanner() {
    const { t } = useTranslation()
    const { storage } = useCore()
    const dialogs = useDialogs()
    const choose = () => dialogs.attempt(async () => storage.settleDefaultFolder(await storage.pickFolder()))
    return useSnapshot(storage.state).isAccessDenied ? (
        <Notice
            title={t('storage.deniedTitle')}
            text={t('storage.deniedText')}
            actions={[{ title: t('storage.choose'), onPress: choose }]}
            onDismiss={storage.dismissBanner}
        />
    ) : null
}
