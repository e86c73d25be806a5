import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSnapshot } from 'valtio'
import { ChoiceField } from '../../../comp/form-fields.js'
import { useDialogs } from '../../../comp/use-dialogs.js'
import { SECOND_MS } from '../../../constant.js'
import { formatBytes } from '../../../locale/size.js'
import { repeatEvery } from '../../../util/repeat.js'
import { useReachableDirectories } from '../../shared/folders.js'
import { useCore } from '../../shared/use-core.js'

const POLL_INTERVAL_MS = 3 * SECOND_MS

/** Free bytes as `{ internal, sd }`. A value is null while it is unknown, and `sd` also when no card is mounted. */
export function useFreeBytesByVolume() {
    const { device, storage } = useCore()
    const [freeBytesByVolume, setFreeBytesByVolume] = useState({ internal: null, sd: null })

    useEffect(() => {
        async function readVolumes() {
            await storage.refresh()
            setFreeBytesByVolume({
                internal: await storage.getFreeBytes('internal').catch(() => null),
                sd: await storage.getFreeBytes('sd').catch(() => null),
            })
        }
        readVolumes()
        return repeatEvery(device.clock, POLL_INTERVAL_MS, readVolumes)
    }, [device, storage])

    return freeBytesByVolume
}

/** `value` is the output directory. Choosing a volume with no known directory opens the system picker. */
export function VolumeField({ value, freeBytesByVolume, onChange }) {
    const { t } = useTranslation()
    const { storage } = useCore()
    const dialogs = useDialogs()
    const directories = [value, storage.defaultFolder(), ...useReachableDirectories()]
    const findDirectory = (volume) => directories.find((directory) => directory.volume === volume)
    const volumes = freeBytesByVolume.sd !== null || findDirectory('sd') ? ['internal', 'sd'] : ['internal']
    const freeBytes = freeBytesByVolume[value.volume]

    const isUnreachable = useSnapshot(storage.state).unreachableRefs.includes(value.ref)

    useEffect(() => {
        if (isUnreachable) {
            onChange(storage.defaultFolder())
        }
    }, [isUnreachable, onChange, storage])

    async function selectVolume(volume) {
        onChange(findDirectory(volume) ?? (await storage.pickFolder()) ?? value)
    }

    return (
        <ChoiceField
            label={t('storage.saveTo')}
            aside={freeBytes === null ? null : t('storage.free', { size: formatBytes(freeBytes) })}
            options={volumes.map((volume) => ({ value: volume, title: t(`storage.${volume}`) }))}
            value={value.volume}
            onChange={(volume) => dialogs.attempt(() => selectVolume(volume))}
        />
    )
}
