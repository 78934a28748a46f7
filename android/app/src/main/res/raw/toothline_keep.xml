<?xml version="1.0" encoding="utf-8"?>
<!--
  Libraries look these up by name, which the resource shrinker cannot see.
  React Native's bundler generates its own raw/keep.xml, so this file has another name.
-->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/chime,@raw/aboutlibraries,@drawable/ic_notification" />
