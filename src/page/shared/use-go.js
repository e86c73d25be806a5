import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { routes } from '../../routes.js'

/** The moves between screens that several of them make. */
export function useGo() {
    const navigation = useNavigation()
    return useMemo(
        () => ({
            to: navigation.navigate,
            toPlace: (place, params) => navigation.popTo(routes.home, { place, ...params }, { merge: true }),
            toTask: (id) => navigation.navigate(routes.taskDetail, { id }),
            toBox: (movingIds) => navigation.navigate(routes.privateBox, { movingIds }),
            toAdd: (draft) => navigation.push(routes.addDownload, { draft }),
            toAddMany: (text) => navigation.push(routes.addMany, { text }),
        }),
        [navigation],
    )
}
